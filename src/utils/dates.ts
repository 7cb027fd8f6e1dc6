// A "date" is a date-only string, `YYYY-MM-DD`, and has no time zone.
// An "instant" is an ISO 8601 date-time string or a Date.
import { addDays } from "date-fns/addDays"
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { formatISO } from "date-fns/formatISO"
import { parseISO } from "date-fns/parseISO"
import { fromZonedTime } from "date-fns-tz/fromZonedTime"
import { getTimeZone } from "react-native-localize"
import { getDateTimeFormatter } from "./intlFormatters"

const HOURS_PER_DAY = 24

export type Instant = string | Date

export type TimeWindow = { start: string; end: string }

export type DateRange = { from: string; to: string }

/** date-fns-tz's `toZonedTime` is an hour off in the device's own DST gap. */
function getZonedParts(
  instant: Instant,
  timeZone: string
): Record<string, string> {
  const formatter = getDateTimeFormatter(
    {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    },
    "en-US"
  )
  const parts = formatter.formatToParts(new Date(instant))
  return Object.fromEntries(parts.map(({ type, value }) => [type, value]))
}

export function getZonedDate(instant: Instant, timeZone: string): string {
  const { year, month, day } = getZonedParts(instant, timeZone)
  return `${year}-${month}-${day}`
}

export function getZonedTime(
  instant: Instant,
  timeZone: string
): { hour: number; minute: number } {
  const { hour, minute } = getZonedParts(instant, timeZone)
  return { hour: Number(hour), minute: Number(minute) }
}

export function getToday(timeZone: string = getTimeZone()): string {
  return getZonedDate(new Date(), timeZone)
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), {
    representation: "date",
  })
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: string, to: string): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from))
}

/** Converts a local time to UTC. An `hour` of 24 or more is on the next day. */
export function createInstant(
  { date, hour, minute = 0 }: { date: string; hour: number; minute?: number },
  timeZone: string
): string {
  const localDate = addDaysToDate(date, Math.floor(hour / HOURS_PER_DAY))
  const localTime = [hour % HOURS_PER_DAY, minute]
    .map((part) => String(part).padStart(2, "0"))
    .join(":")
  return fromZonedTime(`${localDate}T${localTime}`, timeZone).toISOString()
}
