import type { JobDetail } from "services/api/jobs"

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

type JobState = Pick<JobDetail, "status" | "nextStep">

/** Returns null if `status` is "cancelled". */
export function getProgressStep({
  status,
  nextStep,
}: JobState): ProgressStep | null {
  return nextStep === "accept_assignment" ? "request" : STEP_BY_STATUS[status]
}
