import { addMonths } from "date-fns/addMonths"
import { formatISO } from "date-fns/formatISO"
import { parseISO } from "date-fns/parseISO"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import MonthGrid from "react-native-calendars/src/calendar"
import IconButton from "components/IconButton/IconButton"
import Row from "components/Row/Row"
import TextButton from "components/TextButton/TextButton"
import { formatDate } from "utils/dateFormat"
import { getToday } from "utils/dates"
import { capitalizeFirstLetter } from "utils/text"
import { CalendarContext, type CalendarOptions } from "./CalendarContext"
import CalendarDay from "./components/CalendarDay/CalendarDay"
import MonthPicker from "./components/MonthPicker/MonthPicker"
import WeekdayNames from "./components/WeekdayNames/WeekdayNames"
import styles from "./styles"

type Props = CalendarOptions & {
  /** Determines the current date. Defaults to the device's time zone. */
  timeZone?: string
}

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`
}

function getInitialDate(
  { selection, minDate, maxDate }: CalendarOptions,
  today: string
): string {
  if (selection) return selection.from
  if (minDate && minDate > today) return minDate
  return maxDate && maxDate < today ? maxDate : today
}

export default function Calendar({ timeZone, ...options }: Props) {
  const { t } = useTranslation("common")
  const { minDate, maxDate } = options
  const today = getToday(timeZone)
  const [monthStart, setMonthStart] = useState(
    getMonthStart(getInitialDate(options, today))
  )
  const [isPickingMonth, setIsPickingMonth] = useState(false)

  function changeMonth(monthCount: number) {
    setMonthStart(
      formatISO(addMonths(parseISO(monthStart), monthCount), {
        representation: "date",
      })
    )
  }

  function handleMonthSelect(selectedMonthStart: string) {
    setMonthStart(selectedMonthStart)
    setIsPickingMonth(false)
  }

  return (
    <View>
      <Row gap="xs">
        <TextButton
          label={capitalizeFirstLetter(formatDate(monthStart, "longMonthYear"))}
          color="primary"
          trailingIcon={isPickingMonth ? ChevronUp : ChevronDown}
          isExpanded={isPickingMonth}
          onPress={() => setIsPickingMonth(!isPickingMonth)}
          style={styles.monthButton}
        />
        {!isPickingMonth && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={t("calendar.previousMonth")}
              color="accent"
              isDisabled={minDate !== undefined && monthStart <= minDate}
              onPress={() => changeMonth(-1)}
            />
            <IconButton
              icon={ChevronRight}
              label={t("calendar.nextMonth")}
              color="accent"
              isDisabled={
                maxDate !== undefined && monthStart >= getMonthStart(maxDate)
              }
              onPress={() => changeMonth(1)}
            />
          </>
        )}
      </Row>
      {isPickingMonth ? (
        <MonthPicker
          monthStart={monthStart}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={handleMonthSelect}
        />
      ) : (
        <CalendarContext value={{ ...options, today }}>
          {/* Remounting avoids the library's English-only month announcement. */}
          <MonthGrid
            key={monthStart}
            current={monthStart}
            hideExtraDays
            customHeader={WeekdayNames}
            dayComponent={CalendarDay}
            theme={{ weekVerticalMargin: 0 }}
            style={styles.grid}
          />
        </CalendarContext>
      )}
    </View>
  )
}
