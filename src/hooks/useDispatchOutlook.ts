import { useTranslation } from "react-i18next"
import type { JobSummary } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { useApiQuery } from "services/api/useApiQuery"

type Job = Pick<JobSummary, "id" | "status" | "isWaitingForMe" | "returnReason">

/** Returns, for a restaurant, who will choose the vendor of a queued `job`. Null while unknown. */
export function useDispatchOutcome(
  job: Job
): Schemas["DispatchOutcome"] | null {
  const isEnabled = job.status === "submitted" && !job.isWaitingForMe
  const outlook = useApiQuery("/jobs/{jobId}/dispatch-outlook", {
    params: { path: { jobId: job.id } },
    enabled: isEnabled,
  }).data
  return isEnabled && outlook ? outlook.outcome : null
}

/** Returns the text of `useDispatchOutcome(job)`. */
export function useDispatchOutlook(job: Job): string | undefined {
  const { t } = useTranslation("jobStatus")
  const outcome = useDispatchOutcome(job)

  if (!outcome) return undefined
  if (outcome === "rule" && job.returnReason) return t("outlook.nextVendor")
  return t(`outlook.${outcome}`)
}
