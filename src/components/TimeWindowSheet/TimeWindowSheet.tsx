import { useState } from "react"
import { useTranslation } from "react-i18next"
import Calendar from "components/Calendar/Calendar"
import ChipGroup from "components/ChipGroup/ChipGroup"
import Divider from "components/Divider/Divider"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { formatTimeRange, formatTimeZone, formatWindow } from "utils/dateFormat"
import { addDaysToDate, getToday, type TimeWindow } from "utils/dates"
import { isSameWindow, listOpenWindows } from "utils/timeWindows"

const MAX_DAYS_AHEAD = 360

type Props = Omit<SheetVisibilityProps, "onDismissed"> & {
  title: string
  /** The location's IANA zone. */
  timeZone: string
  onSelect: (window: TimeWindow) => void
  /** Windows that were already added and cannot be picked again. */
  excludedWindows?: readonly TimeWindow[]
}

export default function TimeWindowSheet({
  timeZone,
  onSelect,
  excludedWindows = [],
  ...sheetProps
}: Props) {
  const { t } = useTranslation("common")
  const today = getToday(timeZone)
  const [selectedDate, setSelectedDate] = useState(today)
  const [selectedStart, setSelectedStart] = useState<string | null>(null)

  const date = selectedDate < today ? today : selectedDate
  const windows = listOpenWindows(date, timeZone)
  const selectedWindow = windows.find(({ start }) => start === selectedStart)

  function handleAdd() {
    // A second tap can arrive while the sheet is closing.
    if (!selectedWindow || !sheetProps.isOpen) return
    onSelect(selectedWindow)
    sheetProps.onClose()
  }

  return (
    <Sheet
      {...sheetProps}
      subtitle={t("calendar.timeZoneNote", { city: formatTimeZone(timeZone) })}
      onDismissed={() => setSelectedStart(null)}
      note={
        selectedWindow
          ? formatWindow(selectedWindow, timeZone)
          : t("calendar.windowHint")
      }
      primary={{
        label: t("calendar.addTime"),
        isDisabled: !selectedWindow,
        onPress: handleAdd,
      }}
    >
      <Calendar
        selection={{ from: date, to: date }}
        onSelect={setSelectedDate}
        minDate={today}
        maxDate={addDaysToDate(today, MAX_DAYS_AHEAD)}
        timeZone={timeZone}
      />
      <Divider />
      <ChipGroup
        label={t("calendar.timeWindow")}
        columnCount={3}
        options={windows.map((window) => ({
          value: window.start,
          label: formatTimeRange(window, timeZone),
          isDisabled: excludedWindows.some((excluded) =>
            isSameWindow(excluded, window)
          ),
        }))}
        value={selectedStart}
        onChange={setSelectedStart}
      />
    </Sheet>
  )
}
