import type { JobSummary } from "services/api/jobs"
import type { Agenda, AgendaVisit, VisitSection } from "./buildAgenda"

type Section = VisitSection | "waitingJobs"

const SECTIONS: Section[] = [
  "overdue",
  "laterToday",
  "doneToday",
  "waitingJobs",
  "tomorrow",
  "comingWeek",
  "later",
]

export type TodayItem =
  | { type: "heading"; id: Section }
  | { type: "visit"; id: string; visit: AgendaVisit; section: VisitSection }
  | { type: "job"; id: string; job: JobSummary }

/** Returns the heading and the rows of each section that has rows. */
export function listTodayItems(
  agenda: Agenda,
  waitingJobs: JobSummary[]
): TodayItem[] {
  return SECTIONS.flatMap((section): TodayItem[] => {
    const rows: TodayItem[] =
      section === "waitingJobs"
        ? waitingJobs.map((job) => ({ type: "job", id: job.id, job }))
        : agenda[section].map((visit) => ({
            type: "visit",
            id: visit.id,
            visit,
            section,
          }))
    return rows.length > 0 ? [{ type: "heading", id: section }, ...rows] : []
  })
}
