import { isBefore } from "date-fns/isBefore"
import type { Visit } from "services/api/jobs"
import type { VisitProgress } from "services/outbox/visitProgress"
import { countDaysBetween, getZonedDate } from "utils/dates"
import { isVisitDue } from "utils/isVisitDue"

const COMING_DAY_COUNT = 7

/** A visit whose `startedAt` and `finishedAt` include what the outbox holds. */
export type AgendaVisit = Visit & VisitProgress

export type VisitSection =
  "overdue" | "laterToday" | "doneToday" | "tomorrow" | "comingWeek" | "later"

export type Agenda = Record<VisitSection, AgendaVisit[]> & {
  /** The visit to act on, which no section lists. */
  nextVisit: AgendaVisit | undefined
}

/** Returns undefined for a visit that was finished before today. */
function getSection(visit: Visit, now: Date): VisitSection | undefined {
  const countDaysUntil = (instant: string) =>
    countDaysBetween(
      getZonedDate(now, visit.timezone),
      getZonedDate(instant, visit.timezone)
    )

  if (visit.finishedAt) {
    return countDaysUntil(visit.finishedAt) < 0 ? undefined : "doneToday"
  }
  const dayCount = countDaysUntil(visit.start)
  if (dayCount < 0 && isBefore(visit.end, now)) return "overdue"
  if (isVisitDue(visit, visit.timezone, now)) return "laterToday"
  if (dayCount === 1) return "tomorrow"
  return dayCount <= COMING_DAY_COUNT ? "comingWeek" : "later"
}

/** Groups `visits`, which are ordered by start, by their day at the location. */
export function buildAgenda(visits: AgendaVisit[], now: Date): Agenda {
  const openVisits = visits.filter((visit) => !visit.finishedAt)
  // A visit that was missed on an earlier day must not displace today's.
  const nextVisit =
    openVisits.find((visit) => visit.startedAt) ??
    openVisits.find((visit) => hasCurrentEstimate(visit, now)) ??
    openVisits.find((visit) => getSection(visit, now) === "laterToday") ??
    openVisits.find((visit) => getSection(visit, now) === "overdue")

  const agenda: Agenda = {
    nextVisit,
    overdue: [],
    laterToday: [],
    doneToday: [],
    tomorrow: [],
    comingWeek: [],
    later: [],
  }
  for (const visit of visits) {
    const section = getSection(visit, now)
    if (section && visit !== nextVisit) agenda[section].push(visit)
  }
  return agenda
}

function hasCurrentEstimate(
  { expectedArrivalAt, timezone }: Visit,
  now: Date
): boolean {
  return (
    expectedArrivalAt !== null &&
    getZonedDate(expectedArrivalAt, timezone) >= getZonedDate(now, timezone)
  )
}
