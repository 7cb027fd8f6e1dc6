import { isWithinInterval } from "date-fns/isWithinInterval"
import { formatDay } from "utils/dateFormat"
import { getZonedDate, type TimeWindow } from "utils/dates"

/** Returns each day's heading followed by its visits, earliest first. */
export function groupVisitsByDay<
  Visit extends TimeWindow & { timezone: string },
>(visits: readonly Visit[], now: Date): (string | Visit)[] {
  // A multi-day visit in progress is grouped under the current day.
  const getListedTime = (visit: Visit) =>
    isWithinInterval(now, visit) ? now : new Date(visit.start)
  const sortedVisits = [...visits].sort(
    (first, second) =>
      getListedTime(first).getTime() - getListedTime(second).getTime()
  )

  const visitsByDay = new Map<string, Visit[]>()
  for (const visit of sortedVisits) {
    const day = formatDay(
      getZonedDate(getListedTime(visit), visit.timezone),
      visit.timezone
    )
    visitsByDay.set(day, [...(visitsByDay.get(day) ?? []), visit])
  }
  return [...visitsByDay].flatMap(([day, dayVisits]) => [day, ...dayVisits])
}
