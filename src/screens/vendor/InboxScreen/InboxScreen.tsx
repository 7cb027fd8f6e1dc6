import CallOutSheet from "components/CallOutSheet/CallOutSheet"
import EmptyState from "components/EmptyState/EmptyState"
import NotificationBell from "components/NotificationBell/NotificationBell"
import PagedList from "components/PagedList/PagedList"
import RejectJobSheet from "components/RejectJobSheet/RejectJobSheet"
import Screen from "components/Screen/Screen"
import SectionHeader from "components/SectionHeader/SectionHeader"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import TabHeader from "components/TabHeader/TabHeader"
import { usePermission } from "hooks/usePermission"
import { useVendorTeam } from "hooks/useVendorTeam"
import UnsentReportsNotice from "components/UnsentReportsNotice/UnsentReportsNotice"
import { Fragment, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { JobSummary } from "services/api/jobs"
import AvailabilityNotice from "./components/AvailabilityNotice/AvailabilityNotice"
import InboxRow from "./components/InboxRow/InboxRow"
import NewJobCard from "./components/NewJobCard/NewJobCard"
import styles from "./styles"
import { type InboxItem, useInboxItems } from "./useInboxItems"

const CARD_SKELETON_HEIGHT = 220

type SheetName = "callOut" | "reject"

export default function InboxScreen() {
  const { t } = useTranslation("vendor")
  const { items, query } = useInboxItems()
  const { hasTeam } = useVendorTeam()
  const canSetAvailability = usePermission("set_availability")
  // The screen owns the sheets, because a card can unmount while its sheet is open.
  const [sheetJob, setSheetJob] = useState<JobSummary | null>(null)
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null)

  function openSheet(name: SheetName, job: JobSummary) {
    setSheetJob(job)
    setOpenSheetName(name)
  }

  function renderItem({ item }: { item: InboxItem }) {
    switch (item.type) {
      case "heading":
        return (
          <View style={styles.heading}>
            <SectionHeader title={t(`inbox.${item.id}`)} />
          </View>
        )
      case "newJob":
        return (
          <NewJobCard
            key={item.id}
            job={item.job}
            onCallOut={() => openSheet("callOut", item.job)}
            onReject={() => openSheet("reject", item.job)}
          />
        )
      case "job":
        return <InboxRow job={item.job} showsTechnician={hasTeam} />
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader title={t("inbox.title")} trailing={<NotificationBell />} />
      }
    >
      <PagedList
        query={query}
        items={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        header={
          <>
            <UnsentReportsNotice style={styles.notice} />
            {canSetAvailability && <AvailabilityNotice />}
          </>
        }
        skeleton={
          <>
            <SkeletonCards count={1} height={CARD_SKELETON_HEIGHT} />
            <SkeletonRows count={4} />
          </>
        }
        empty={
          <EmptyState
            illustration="inbox"
            title={t("inbox.emptyTitle")}
            message={t("inbox.emptyMessage")}
          />
        }
      />
      {sheetJob && (
        <Fragment key={sheetJob.id}>
          <CallOutSheet
            isOpen={openSheetName === "callOut"}
            onClose={() => setOpenSheetName(null)}
            jobId={sheetJob.id}
            timeZone={sheetJob.timezone}
            currency={sheetJob.currency}
            isAccepted={false}
            isEmergency
          />
          <RejectJobSheet
            isOpen={openSheetName === "reject"}
            onClose={() => setOpenSheetName(null)}
            jobId={sheetJob.id}
          />
        </Fragment>
      )}
    </Screen>
  )
}
