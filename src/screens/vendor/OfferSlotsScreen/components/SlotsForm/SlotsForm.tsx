import ActionFooter from "components/ActionFooter/ActionFooter"
import AppText from "components/AppText/AppText"
import Chip from "components/Chip/Chip"
import ChipRow from "components/ChipRow/ChipRow"
import Header from "components/Header/Header"
import IconText from "components/IconText/IconText"
import Notice from "components/Notice/Notice"
import RebookingNotice from "components/RebookingNotice/RebookingNotice"
import Screen from "components/Screen/Screen"
import TimeWindowSheet from "components/TimeWindowSheet/TimeWindowSheet"
import { useDiscardGuard } from "hooks/useDiscardGuard"
import { useDisclosure } from "hooks/useDisclosure"
import { useSeenValue } from "hooks/useSeenValue"
import CalendarRange from "lucide-react-native/icons/calendar-range"
import Clock from "lucide-react-native/icons/clock"
import Plus from "lucide-react-native/icons/plus"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"
import { formatJobSubtitle } from "screens/vendor/formatJobSubtitle"
import { isEditConflict } from "services/api/errors"
import { useProposeSlots } from "services/api/jobActions"
import type { JobDetail } from "services/api/jobs"
import { showToast } from "services/toast/toast"
import { formatTimeZone, formatWindow } from "utils/dateFormat"
import type { TimeWindow } from "utils/dates"
import { findAppointment } from "utils/findAppointment"
import {
  addSuggestions,
  getInitialChoices,
  MAX_SLOT_COUNT,
  setSlotChoice,
  trimElapsedTime,
} from "../../slotChoices"
import CustomSlotCard from "../CustomSlotCard/CustomSlotCard"
import SlotChoiceCard from "../SlotChoiceCard/SlotChoiceCard"

type Props = { job: JobDetail }

export default function SlotsForm({ job }: Props) {
  const { t } = useTranslation("vendor")
  const navigation = useRootNavigation()
  const proposal = useProposeSlots(job.id)
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const windowSheet = useDisclosure()
  const customSlotCard = useDisclosure()
  const [initialChoices] = useState(() =>
    addSuggestions(getInitialChoices(job), job)
  )
  const [choices, setChoices] = useState(initialChoices)
  const { discardSheet, allowLeave } = useDiscardGuard(
    choices !== initialChoices
  )

  const timeZone = job.location.timezone
  const bookedVisit = findAppointment(job, "booked")
  const slots = choices
    .filter((choice) => choice.isSelected)
    .map(({ start, end }) => ({ start, end }))
  const offeredSlots = useSeenValue(job.appointments, proposal.error)
    .filter(({ stage }) => stage === "offered")
    .map(({ start, end }) => ({ start, end }))
  const isFull = slots.length >= MAX_SLOT_COUNT

  function handleAdd(window: TimeWindow) {
    setChoices(setSlotChoice(choices, trimElapsedTime(window), !isFull))
    customSlotCard.close()
  }

  function handleSent() {
    showToast({ message: t("slots.done"), tone: "success" })
    allowLeave()
    navigation.goBack()
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <Header title={t("slots.title")} subtitle={formatJobSubtitle(job)} />
      }
      footer={
        <ActionFooter
          isOnlineOnly
          note={isFull ? t("slots.limit", { max: MAX_SLOT_COUNT }) : undefined}
          primary={{
            label:
              slots.length > 0
                ? t("slots.send", { count: slots.length })
                : t("actions.offerSlots"),
            isIrreversible: true,
            onPress: () =>
              proposal.mutate(
                {
                  slots: slots.map(trimElapsedTime),
                  expectedValues: { slots: offeredSlots },
                },
                {
                  onSuccess: handleSent,
                  onError: () => scrollRef.current?.scrollTo({ y: 0 }),
                }
              ),
            isDisabled: slots.length === 0 || customSlotCard.isOpen,
            isLoading: proposal.isPending,
          }}
        />
      }
    >
      <AppText role="heading" variant="question">
        {t("slots.question")}
      </AppText>
      <AppText color="secondary">
        {t("slots.hint", { max: MAX_SLOT_COUNT })}
      </AppText>
      <RebookingNotice job={job} />
      {isEditConflict(proposal.error) && offeredSlots.length > 0 && (
        <Notice
          isAlert
          tone="warning"
          title={t("slots.conflict")}
          message={offeredSlots
            .map((slot) => formatWindow(slot, timeZone))
            .join("\n")}
        />
      )}
      {bookedVisit && (
        <Notice
          title={t("slots.bookedTitle", {
            time: formatWindow(bookedVisit, timeZone),
          })}
          message={t("slots.bookedMessage")}
        />
      )}
      {choices.map((choice) => (
        <SlotChoiceCard
          key={choice.start + choice.end}
          job={job}
          choice={choice}
          isDisabled={isFull && !choice.isSelected}
          onPress={() =>
            setChoices(setSlotChoice(choices, choice, !choice.isSelected))
          }
        />
      ))}
      {customSlotCard.isOpen ? (
        <View onLayout={() => scrollRef.current?.scrollToEnd()}>
          <CustomSlotCard
            timeZone={timeZone}
            onAdd={handleAdd}
            onCancel={customSlotCard.close}
          />
        </View>
      ) : (
        <ChipRow>
          <Chip
            icon={Plus}
            label={t("slots.add")}
            isDisabled={isFull}
            onPress={windowSheet.open}
          />
          <Chip
            icon={CalendarRange}
            label={t("slots.custom")}
            isDisabled={isFull}
            onPress={customSlotCard.open}
          />
        </ChipRow>
      )}
      <IconText
        icon={Clock}
        text={t("slots.timeZoneNote", {
          location: job.location.name,
          city: formatTimeZone(timeZone),
        })}
      />
      <TimeWindowSheet
        isOpen={windowSheet.isOpen}
        onClose={windowSheet.close}
        title={t("slots.add")}
        timeZone={timeZone}
        excludedWindows={slots}
        onSelect={handleAdd}
      />
      {discardSheet}
    </Screen>
  )
}
