import type { JobSummary } from "services/api/jobs"

/** Returns true once finished work has stalled without a confirmation. */
export function isConfirmationOverdue(
  { nextStep, stallsAt }: Pick<JobSummary, "nextStep" | "stallsAt">,
  now: Date
): boolean {
  return (
    nextStep === "confirm_completion" &&
    stallsAt !== null &&
    new Date(stallsAt) <= now
  )
}
