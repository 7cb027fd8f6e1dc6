import { isAfter } from "date-fns/isAfter"
import { getZonedDate } from "./dates"

/** Returns whether the day of `visit` has come, or it starts soon after midnight. */
export function isVisitDue(
  visit: { start: string; earlyUntil: string },
  timeZone: string,
  now: Date
): boolean {
  return (
    getZonedDate(visit.start, timeZone) <= getZonedDate(now, timeZone) ||
    isAfter(now, visit.earlyUntil)
  )
}
