import type { JobDetail } from "services/api/jobs"
import { getProgressStep, type ProgressStep } from "utils/jobProgress"
import type { JobTab } from "./routes"

const TAB_BY_STEP: Record<ProgressStep, JobTab> = {
  request: "quote",
  quote: "quote",
  visit: "schedule",
  invoice: "invoice",
  paid: "invoice",
}

/** Returns the tab for `job.nextStep`. */
export function getDefaultTab(job: JobDetail): JobTab {
  if (job.nextStep === "approve_change_order") return "quote"
  // Without appointments, the schedule tab would be empty.
  if (job.appointments.length === 0) return "quote"
  return TAB_BY_STEP[getProgressStep(job) ?? "request"]
}

/** Returns true if `job` is an emergency that is neither completed nor cancelled. */
export function isOpenEmergency(job: JobDetail): boolean {
  return (
    job.urgency === "emergency" &&
    job.status !== "cancelled" &&
    !job.completedAt
  )
}
