import ActionFooter from "components/ActionFooter/ActionFooter"
import Divider from "components/Divider/Divider"
import Footer from "components/Footer/Footer"
import JobCoordination from "components/JobCoordination/JobCoordination"
import MenuSheet from "components/MenuSheet/MenuSheet"
import RebookingNotice from "components/RebookingNotice/RebookingNotice"
import Screen from "components/Screen/Screen"
import SegmentedControl from "components/SegmentedControl/SegmentedControl"
import { useDisclosure } from "hooks/useDisclosure"
import { usePermission } from "hooks/usePermission"
import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"
import type { JobDetail } from "services/api/jobs"
import { useUnreadMessageCount } from "services/api/messages"
import { useJobActions } from "../../actions/useJobActions"
import { useJobTabs } from "../../hooks/useJobTab"
import { useNextDecision } from "../../hooks/useNextDecision"
import { hasPendingDecision } from "../../jobProgress"
import type { JobTab } from "../../routes"
import DecisionSummary from "../DecisionSummary/DecisionSummary"
import InvoiceTab from "../InvoiceTab/InvoiceTab"
import JobHeader from "../JobHeader/JobHeader"
import JobNotices from "../JobNotices/JobNotices"
import JobOverview from "../JobOverview/JobOverview"
import JobSubject from "../JobSubject/JobSubject"
import MessagesTab from "../MessagesTab/MessagesTab"
import NextDecisionCard from "../NextDecisionCard/NextDecisionCard"
import QuoteTab from "../QuoteTab/QuoteTab"
import ScheduleTab from "../ScheduleTab/ScheduleTab"
import TimelineSheet from "../TimelineSheet/TimelineSheet"
import styles from "./styles"

type Props = {
  job: JobDetail
  tab: JobTab
  onTabChange: (tab: JobTab) => void
  onRefresh: () => unknown
}

export default function JobContent({
  job,
  tab,
  onTabChange,
  onRefresh,
}: Props) {
  const { t } = useTranslation("job")
  const unreadMessageCount = useUnreadMessageCount(job.id)
  const jobTabs = useJobTabs()
  const menu = useDisclosure()
  const timeline = useDisclosure()
  const nextJob = useNextDecision(job)
  const canDispatch = usePermission("dispatch_jobs")

  const offeredSlots = job.appointments.filter(
    ({ stage }) => stage === "offered"
  )
  // Slots that become selectable later start unselected, so that a second tap
  // on Approve cannot confirm one.
  const [selectedSlotId, setSelectedSlotId] = useState(
    job.nextStep === "confirm_slot"
      ? offeredSlots.find(
          (slot) => slot.isPreferred || offeredSlots.length === 1
        )?.id
      : undefined
  )
  const selectedSlot = offeredSlots.find(({ id }) => id === selectedSlotId)
  const { footerButtons, menuItems, sheet, openSheet } = useJobActions({
    job,
    tab,
    selectedSlot,
    showTab: onTabChange,
  })

  const isChat = tab === "messages"
  const isDeciding = !isChat && hasPendingDecision(job)
  const showsOverview = !isChat && !isDeciding
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  // Each layout starts at its top.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false })
  }, [isChat, isDeciding])

  const header = (
    <JobHeader
      job={job}
      onMenuPress={menuItems.length > 0 ? menu.open : undefined}
    />
  )
  const nextDecision = nextJob && <NextDecisionCard job={nextJob} />
  const footer = footerButtons ? (
    <ActionFooter {...footerButtons} />
  ) : (
    nextDecision && <Footer>{nextDecision}</Footer>
  )
  const notices = isDeciding && <JobNotices job={job} />
  // The key keeps its open sheet mounted when a live update changes the layout.
  const subject = <JobSubject key="subject" job={job} />
  const coordination = canDispatch && (
    <JobCoordination key="coordination" job={job} />
  )
  const tabs = (
    <SegmentedControl
      segments={jobTabs.map((value) => ({
        value,
        label: t(`tabs.${value}`),
        badgeCount: value === "messages" ? unreadMessageCount : undefined,
      }))}
      value={tab}
      onChange={onTabChange}
    />
  )

  return (
    <>
      <Screen
        header={header}
        isScrollLocked={isChat}
        scrollRef={scrollRef}
        footer={!isChat && footer}
        onRefresh={onRefresh}
        contentStyle={styles.content}
      >
        {/* Above the footer's buttons, the decision's toast would cover the card. */}
        {!isChat && footerButtons && nextDecision}
        {isDeciding && (
          <DecisionSummary job={job} onTimelinePress={timeline.open} />
        )}
        {showsOverview && (
          <JobOverview
            job={job}
            onTimelinePress={timeline.open}
            onAssignTechnician={() => openSheet("assign_technician")}
            onRate={() => openSheet("rate_vendor")}
          />
        )}
        {showsOverview && subject}
        {showsOverview && coordination}
        {/* A flattened View would reparent the tabs when its style changes. */}
        <View collapsable={false} style={isChat && styles.pinnedTabs}>
          {tabs}
        </View>
        {tab === "quote" && <QuoteTab job={job} notices={notices} />}
        {tab === "schedule" && <RebookingNotice job={job} />}
        {tab === "schedule" && (
          <ScheduleTab
            job={job}
            selectedSlotId={selectedSlot?.id}
            onSlotSelect={setSelectedSlotId}
            onReschedule={() => openSheet("request_reschedule")}
          />
        )}
        {tab === "schedule" && notices}
        {tab === "invoice" && <InvoiceTab job={job} notices={notices} />}
        {isDeciding && <Divider />}
        {isDeciding && subject}
        {isDeciding && coordination}
        {isChat && <MessagesTab job={job} />}
      </Screen>
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t("menu.title", { number: job.jobNumber })}
        items={menuItems}
      />
      <TimelineSheet
        job={job}
        isOpen={timeline.isOpen}
        onClose={timeline.close}
      />
      {sheet}
    </>
  )
}
