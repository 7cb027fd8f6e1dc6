import { usePermission } from "hooks/usePermission"
import { useTranslation } from "react-i18next"
import { useRootNavigation } from "navigation/useRootNavigation"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"

/** The action that starts a new request from a past or unrepaired job. */
export function useRepeatRequest(
  job: JobDetail
): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation("job")
  const navigation = useRootNavigation()
  const { orgId } = useCurrentUser()
  const canRequest = usePermission("request_work")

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
