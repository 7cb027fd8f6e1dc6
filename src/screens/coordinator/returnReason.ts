import i18n from "locales/i18n"
import type { JobSummary } from "services/api/jobs"

/** Says why the job came back to the queue, if it did. */
export function describeReturn({
  returnReason,
  returnNote,
}: Pick<JobSummary, "returnReason" | "returnNote">): string | undefined {
  if (!returnReason) return undefined
  return i18n.t(`coordinator:returnReasons.${returnReason}`, {
    note: returnNote,
  })
}
