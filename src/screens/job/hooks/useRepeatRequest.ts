import { usePermission } from "hooks/usePermission"
import { useTranslation } from "react-i18next"
import { useRootNavigation } from "navigation/useRootNavigation"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"

/** The action that starts a new request from a past or unrepaired job, or opens it. */
export function useRepeatRequest(
  job: JobDetail
): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation(["job", "quotes"])
  const navigation = useRootNavigation()
  const { orgId } = useCurrentUser()
  const canRequest = usePermission("request_work")

  const { replacementJobId } = job
  if (replacementJobId) {
    return {
      label: t("quotes:decline.openReplacement"),
      onPress: () => navigation.push("JobDetail", { jobId: replacementJobId }),
    }
  }
  if (!canRequest || (job.nextStep !== "none" && !job.isUnrepaired))
    return undefined
  return {
    label: t(
      job.isUnrepaired ? "actions.requestFollowUp" : "actions.requestAgain"
    ),
    onPress: () =>
      navigation.navigate("RequestService", {
        sourceJobId: job.id,
        orgId: orgId === null ? job.orgId : undefined,
      }),
  }
}
