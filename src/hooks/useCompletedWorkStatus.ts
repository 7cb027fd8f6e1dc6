import { useTranslation } from "react-i18next"
import type { JobSummary } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import { isTechnician } from "utils/isTechnician"
import { getProgressStep } from "utils/jobProgress"
import type { describeJobStatus } from "utils/jobStatus"

/** Returns the status that replaces every invoice step of `job` for a technician. */
export function useCompletedWorkStatus(
  job: Pick<JobSummary, "status" | "nextStep">
): ReturnType<typeof describeJobStatus> | undefined {
  const { t } = useTranslation("today")
  const user = useCurrentUser()
  const step = getProgressStep(job)
  const isCompleted = step === "invoice" || step === "paid"

  if (!isCompleted || !isTechnician(user)) return undefined
  return {
    title: t("workDone.title"),
    detail: t("workDone.detail"),
    tone: "success",
  }
}
