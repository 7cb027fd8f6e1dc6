import { type DatedVisit, isOnDate, needsTechnician } from "./visitPeriods"

export type ScheduleItem =
  | { type: "visit"; visit: DatedVisit }
  | { type: "otherDaysToggle"; visitCount: number }
  | { type: "unassignedHeading" | "overdueHeading" | "dayHeading" | "emptyDay" }

type Options = {
  date: string
  today: string
  /** Limits the assigned visits to this technician's. */
  technicianId: string | undefined
  /** Also lists the unassigned visits of other days. */
  showsOtherDays: boolean
}

function buildVisitItems(visits: DatedVisit[]): ScheduleItem[] {
  return visits.map((visit) => ({ type: "visit", visit }))
}

/** Returns the rows under the lanes. Today's include the open visits of earlier days. */
export function buildScheduleItems(
  visits: readonly DatedVisit[],
  { date, today, technicianId, showsOtherDays }: Options
): ScheduleItem[] {
  const isOverdue = (visit: DatedVisit) =>
    date === today && !visit.finishedAt && visit.dates.to < today
  const isDue = (visit: DatedVisit) => isOnDate(visit, date) || isOverdue(visit)

  const unassignedVisits = visits.filter(needsTechnician)
  const otherDayVisits = unassignedVisits.filter((visit) => !isDue(visit))
  const assignedVisits = visits.filter((visit) =>
    technicianId ? visit.technicianId === technicianId : !needsTechnician(visit)
  )
  const overdueVisits = assignedVisits.filter(isOverdue)
  const dayVisits = assignedVisits.filter((visit) => isOnDate(visit, date))

  const items: ScheduleItem[] = []
  if (unassignedVisits.length > 0) {
    items.push(
      { type: "unassignedHeading" },
      ...buildVisitItems(unassignedVisits.filter(isDue))
    )
  }
  if (otherDayVisits.length > 0) {
    items.push({ type: "otherDaysToggle", visitCount: otherDayVisits.length })
    if (showsOtherDays) items.push(...buildVisitItems(otherDayVisits))
  }
  if (overdueVisits.length > 0) {
    items.push({ type: "overdueHeading" }, ...buildVisitItems(overdueVisits))
  }
  if (dayVisits.length > 0) {
    items.push({ type: "dayHeading" }, ...buildVisitItems(dayVisits))
  } else if (technicianId || !visits.some((visit) => isOnDate(visit, date))) {
    items.push({ type: "dayHeading" }, { type: "emptyDay" })
  }
  return items
}
