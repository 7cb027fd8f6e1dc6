import { useTranslation } from "react-i18next"
import type { JobSummary } from "services/api/jobs"
import { useApiQuery } from "services/api/useApiQuery"

type Job = Pick<JobSummary, "id" | "status" | "isWaitingForMe" | "returnReason">

/** Tells a restaurant who will choose the vendor of a queued `job`, once that is known. */
export function useDispatchOutlook(job: Job): string | undefined {
  const { t } = useTranslation("jobStatus")
  const isEnabled = job.status === "submitted" && !job.isWaitingForMe
  const outcome = useApiQuery("/jobs/{jobId}/dispatch-outlook", {
    params: { path: { jobId: job.id } },
    enabled: isEnabled,
  }).data?.outcome

  if (!isEnabled || !outcome) return undefined
  if (outcome === "rule" && job.returnReason) return t("outlook.nextVendor")
  return t(`outlook.${outcome}`)
}
