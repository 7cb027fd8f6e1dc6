import { minutesInDay, minutesInHour } from "date-fns/constants"
import { differenceInMinutes } from "date-fns/differenceInMinutes"
import i18n from "locales/i18n"
import type { Instant } from "./dates"

/** Each unit applies from its `minimum`, so 45 days is not "1 month". */
const UNITS = [
  { key: "time.years", minutes: 365 * minutesInDay, minimum: 1 },
  { key: "time.months", minutes: 30 * minutesInDay, minimum: 2 },
  { key: "time.days", minutes: minutesInDay, minimum: 1 },
  { key: "time.hours", minutes: minutesInHour, minimum: 1 },
] as const

/** "42 min", "4 h" or "2 h 50 min". */
export function formatDuration(totalMinutes: number): string {
  const wholeMinutes = Math.max(0, Math.round(totalMinutes))
  const hourCount = Math.floor(wholeMinutes / minutesInHour)
  const minuteCount = wholeMinutes % minutesInHour
  const hours = i18n.t("time.hours", { count: hourCount })
  const minutes = i18n.t("time.minutes", { count: minuteCount })

  if (hourCount === 0) return minutes
  return minuteCount === 0 ? hours : `${hours} ${minutes}`
}

/** The largest whole unit: "6 min", "2 h", "19 days" or "8 years". */
export function formatApproximateDuration(totalMinutes: number): string {
  const unit = UNITS.find(
    ({ minutes, minimum }) => totalMinutes >= minutes * minimum
  )
  if (!unit) return formatDuration(totalMinutes)
  return i18n.t(unit.key, { count: Math.floor(totalMinutes / unit.minutes) })
}

/** "just now" or "2 h ago". Hermes has no Intl.RelativeTimeFormat. */
export function formatTimeAgo(
  instant: Instant,
  now: Date = new Date()
): string {
  const minutes = differenceInMinutes(now, instant)
  if (minutes < 1) return i18n.t("time.justNow")
  return i18n.t("time.ago", { duration: formatApproximateDuration(minutes) })
}
