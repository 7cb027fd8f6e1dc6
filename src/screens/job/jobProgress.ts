import type { JobDetail, JobSummary } from "services/api/jobs"
import { getProgressStep, type ProgressStep } from "utils/jobProgress"
import type { JobTab } from "./routes"

const TAB_BY_STEP: Record<ProgressStep, JobTab> = {
  request: "quote",
  quote: "quote",
  visit: "schedule",
  invoice: "invoice",
  paid: "invoice",
}

const DECISION_ACTION_NAMES: JobDetail["allowedActions"] = [
  "approve_quote",
  "confirm_slot",
  "confirm_completion",
  "approve_invoice",
  "pay_invoice",
]

/** Returns true if the user can decide on the quote, slots, work or invoice of `job`. */
export function hasPendingDecision(job: JobDetail): boolean {
  return job.allowedActions.some((action) =>
    DECISION_ACTION_NAMES.includes(action)
  )
}

/** Returns what the `deciders` of `job` are asked for. */
export function getDecisionKind(
  job: JobDetail | JobSummary
): "approval" | "payment" {
  return job.nextStep === "pay_invoice" ? "payment" : "approval"
}

/** Returns true until the work of `job` is finished or cancelled. */
export function isWorkOutstanding(job: JobDetail | JobSummary): boolean {
  const step = getProgressStep(job)
  if (step === "visit") return job.nextStep !== "confirm_completion"
  return step === "request" || step === "quote"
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
