import { millisecondsInDay } from "date-fns/constants"
import i18n from "locales/i18n"
import { getTimeZone, uses24HourClock } from "react-native-localize"
import {
  countDaysBetween,
  getToday,
  getZonedDate,
  getZonedTime,
  type DateRange,
  type Instant,
  type TimeWindow,
} from "./dates"
import { getDateTimeFormatter } from "./intlFormatters"
import { capitalizeFirstLetter } from "./text"

const DATE_STYLES = {
  full: { weekday: "long", year: "numeric", month: "long", day: "numeric" },
  long: { year: "numeric", month: "long", day: "numeric" },
  medium: { year: "numeric", month: "short", day: "numeric" },
  monthDay: { month: "short", day: "numeric" },
  weekdayMonthDay: { weekday: "short", month: "short", day: "numeric" },
  longWeekdayMonthDay: { weekday: "long", month: "long", day: "numeric" },
  monthYear: { year: "numeric", month: "short" },
  longMonthYear: { year: "numeric", month: "long" },
  month: { month: "short" },
  weekday: { weekday: "short" },
  longWeekday: { weekday: "long" },
  day: { day: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>

type TimeOptions = {
  /** Omits ":00" on a 12-hour clock: "3 PM". */
  isCompact?: boolean
}

/** Parses and formats `date` in UTC, so the device's time zone never shifts it. */
export function formatDate(
  date: string,
  style: keyof typeof DATE_STYLES = "medium"
): string {
  return getDateTimeFormatter({
    ...DATE_STYLES[style],
    timeZone: "UTC",
  }).format(new Date(date))
}

function isSameYear(firstDate: string, secondDate: string): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4)
}

/** "Jan 3 – Feb 12, 2027" */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatDate(from)
  return `${formatDate(from, isSameYear(from, to) ? "monthDay" : "medium")} – ${formatDate(to)}`
}

/** "Feb 3", or "Feb 3, 2025" outside the current year. */
export function formatNearDate(date: string, timeZone?: string): string {
  const isThisYear = isSameYear(date, getToday(timeZone))
  return formatDate(date, isThisYear ? "monthDay" : "medium")
}

/** "Today", "Tomorrow", "Yesterday", "Tue, Jan 12" or "Jan 12, 2025". */
export function formatDay(date: string, timeZone?: string): string {
  const today = getToday(timeZone)
  switch (countDaysBetween(today, date)) {
    case -1:
      return i18n.t("time.yesterday")
    case 0:
      return i18n.t("time.today")
    case 1:
      return i18n.t("time.tomorrow")
    default:
      return capitalizeFirstLetter(
        formatDate(date, isSameYear(date, today) ? "weekdayMonthDay" : "medium")
      )
  }
}

function getDayPeriodSuffix(time: string): string {
  return /\D*$/.exec(time)?.[0] ?? ""
}

/** "3:00 PM", or "15:00" if the device uses a 24-hour clock. */
export function formatTime(
  instant: Instant,
  timeZone: string,
  { isCompact = false }: TimeOptions = {}
): string {
  // ICU versions differ in the kind of space before "PM".
  const time = getDateTimeFormatter({
    hour: "numeric",
    minute: "2-digit",
    hourCycle: uses24HourClock() ? "h23" : "h12",
    timeZone,
  })
    .format(new Date(instant))
    .replace(/\s/g, " ")
  return isCompact && getDayPeriodSuffix(time) ? time.replace(":00", "") : time
}

/** "Today, 10:51 AM" */
export function formatDateTime(instant: Instant, timeZone: string): string {
  return `${formatDay(getZonedDate(instant, timeZone), timeZone)}, ${formatTime(instant, timeZone)}`
}

/** Formats the time if `instant` is today in `timeZone`, and otherwise the day. */
export function formatTimestamp(
  instant: Instant,
  timeZone: string = getTimeZone()
): string {
  const date = getZonedDate(instant, timeZone)
  return date === getToday(timeZone)
    ? formatTime(instant, timeZone)
    : formatDay(date, timeZone)
}

/** "7 – 10 AM", "9:30 AM – 12:30 PM" or "9 PM – midnight". */
export function formatTimeRange(
  { start, end }: TimeWindow,
  timeZone: string
): string {
  const startTime = formatTime(start, timeZone, { isCompact: true })
  const { hour, minute } = getZonedTime(end, timeZone)
  if (hour === 0 && minute === 0)
    return `${startTime} – ${i18n.t("time.midnight")}`

  const endTime = formatTime(end, timeZone, { isCompact: true })
  return `${startTime.replace(getDayPeriodSuffix(endTime), "")} – ${endTime}`
}

/** "Tomorrow, 7 – 10 AM". A window of a day or more names both days. */
export function formatWindow(window: TimeWindow, timeZone: string): string {
  const { start, end } = window
  if (Date.parse(end) - Date.parse(start) >= millisecondsInDay) {
    return `${formatDateTime(start, timeZone)} – ${formatDateTime(end, timeZone)}`
  }
  const day = formatDay(getZonedDate(start, timeZone), timeZone)
  return `${day}, ${formatTimeRange(window, timeZone)}`
}

/** Returns the city of `timeZone`. Intl's zone names are wrong on iOS. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/^.*\//, "").replace(/_/g, " ")
}
