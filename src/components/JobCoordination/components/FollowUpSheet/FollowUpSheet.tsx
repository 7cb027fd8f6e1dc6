import Calendar from "components/Calendar/Calendar"
import ChipGroup from "components/ChipGroup/ChipGroup"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import TextButton from "components/TextButton/TextButton"
import SectionHeader from "components/SectionHeader/SectionHeader"
import { useDisclosure } from "hooks/useDisclosure"
import { useSeenValue } from "hooks/useSeenValue"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { getTimeZone } from "react-native-localize"
import { useSetFollowUp } from "services/api/dispatch"
import type { JobDetail } from "services/api/jobs"
import { formatDateTime, formatDay } from "utils/dateFormat"
import { addDaysToDate, getToday } from "utils/dates"
import { isFollowUpDue } from "utils/dispatchText"
import { listHourOptions, listPresetOptions } from "./followUpOptions"

type Props = SheetVisibilityProps & { job: JobDetail; openedAt: Date }

export default function FollowUpSheet({ job, openedAt, ...sheetProps }: Props) {
  const { t } = useTranslation(["dispatch", "common"])
  const calendar = useDisclosure()
  const [date, setDate] = useState<string>()
  const [time, setTime] = useState<string | null>(null)
  const mutation = useSetFollowUp(job.id, { showsErrorInline: true })
  const seenTime = useSeenValue(job.followUpAt, mutation.error)
  const today = getToday()
  const hasHoursToday = listHourOptions(today, openedAt).length > 0
  const isClearing = mutation.isPending && !mutation.variables.followUpAt

  function saveFollowUp(followUpAt: string | null) {
    mutation.mutate(
      { followUpAt, expectedValues: { followUpAt: seenTime } },
      { onSuccess: sheetProps.onClose }
    )
  }

  function handleDateSelect(selectedDate: string) {
    setDate(selectedDate)
    setTime(null)
    calendar.close()
  }

  const clearButton = {
    label: t(
      isFollowUpDue(job, openedAt)
        ? "common:actions.done"
        : "common:actions.remove"
    ),
    isLoading: isClearing,
    onPress: () => saveFollowUp(null),
  }

  return (
    <Sheet
      {...sheetProps}
      isOnlineOnly
      title={t("followUp.title")}
      subtitle={
        seenTime
          ? t("followUp.current", {
              time: formatDateTime(seenTime, getTimeZone()),
            })
          : t("followUp.hint")
      }
      error={mutation.error}
      primary={{
        label: t("followUp.submit"),
        isDisabled: time === null,
        isLoading: mutation.isPending && !isClearing,
        onPress: () => saveFollowUp(time),
      }}
      secondary={seenTime ? clearButton : undefined}
    >
      {calendar.isOpen ? (
        <Calendar
          selection={date ? { from: date, to: date } : null}
          minDate={hasHoursToday ? today : addDaysToDate(today, 1)}
          onSelect={handleDateSelect}
        />
      ) : (
        <>
          {date && <SectionHeader title={formatDay(date)} />}
          <ChipGroup
            label={t("followUp.time")}
            columnCount={date ? 3 : 2}
            options={
              date
                ? listHourOptions(date, openedAt)
                : listPresetOptions(openedAt)
            }
            value={time}
            onChange={setTime}
          />
          <TextButton
            icon={CalendarDays}
            label={t("followUp.pickDay")}
            onPress={calendar.open}
          />
        </>
      )}
    </Sheet>
  )
}
