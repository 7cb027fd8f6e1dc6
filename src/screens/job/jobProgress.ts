import type { JobDetail } from "services/api/jobs"
import type { JobTab } from "./routes"

export const PROGRESS_STEPS = [
  "request",
  "quote",
  "visit",
  "invoice",
  "paid",
] as const

export type ProgressStep = (typeof PROGRESS_STEPS)[number]

const STEP_BY_STATUS: Record<JobDetail["status"], ProgressStep | null> = {
  submitted: "request",
  assigned: "quote",
  quoted: "quote",
  quote_approved: "visit",
  scheduled: "visit",
  in_progress: "visit",
  completed: "invoice",
  invoiced: "invoice",
  disputed: "invoice",
  invoice_approved: "invoice",
  paid: "paid",
  cancelled: null,
}

const TAB_BY_STEP: Record<ProgressStep, JobTab> = {
  request: "quote",
  quote: "quote",
  visit: "schedule",
  invoice: "invoice",
  paid: "invoice",
}

type JobState = Pick<JobDetail, "status" | "nextStep">

/** Returns null if `status` is "cancelled". */
export function getProgressStep({
  status,
  nextStep,
}: JobState): ProgressStep | null {
  return nextStep === "accept_assignment" ? "request" : STEP_BY_STATUS[status]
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
