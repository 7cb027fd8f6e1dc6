import { getISODay } from "date-fns/getISODay"
import { parseISO } from "date-fns/parseISO"
import type { Visit } from "services/api/jobs"
import {
  addDaysToDate,
  type DateRange,
  getZonedDate,
  type TimeWindow,
} from "utils/dates"

/** A visit with the time that it occupies, and that time's dates at its location. */
export type DatedVisit = Visit & { period: TimeWindow; dates: DateRange }

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return addDaysToDate(date, 1 - getISODay(parseISO(date)))
}

/** A visit in progress lasts as long as it was booked for, or until `now`. */
function getOccupiedPeriod(visit: Visit, now: Date): TimeWindow {
  const { start, end, startedAt, finishedAt } = visit
  if (!startedAt) return { start, end }
  if (finishedAt) return { start: startedAt, end: finishedAt }

  const earlyStartMs = Math.max(0, Date.parse(start) - Date.parse(startedAt))
  const endMs = Math.max(Date.parse(end) - earlyStartMs, now.getTime())
  return { start: startedAt, end: new Date(endMs).toISOString() }
}

export function addVisitDates(visit: Visit, now: Date): DatedVisit {
  const period = getOccupiedPeriod(visit, now)
  // The end is exclusive, so a visit until midnight is not on the next day.
  const lastInstant = new Date(
    Math.max(Date.parse(period.start), Date.parse(period.end) - 1)
  )
  const dates = {
    from: getZonedDate(period.start, visit.timezone),
    to: getZonedDate(lastInstant, visit.timezone),
  }
  return { ...visit, period, dates }
}

export function isOnDate({ dates }: DatedVisit, date: string): boolean {
  return dates.from <= date && date <= dates.to
}

export function needsTechnician(visit: Visit): boolean {
  return !visit.technicianId && !visit.finishedAt
}
