import { useTranslation } from "react-i18next"
import {
  type JobActionOptions,
  useDecideAssignment,
} from "services/api/jobActions"
import { requestPushPermission } from "services/realtime/push"
import { useDevice } from "services/runtime/useRuntime"
import { showToast } from "services/toast/toast"

type Options = JobActionOptions & { onAccepted?: () => void }

type Acceptance = {
  acceptJob: () => void
  isPending: boolean
  error: Error | null
  reset: () => void
}

export function useAcceptJob(
  jobId: string,
  { onAccepted, ...displayOptions }: Options = {}
): Acceptance {
  const { t } = useTranslation("vendor")
  const device = useDevice()
  const { mutate, isPending, error, reset } = useDecideAssignment(
    jobId,
    displayOptions
  )

  function handleSuccess() {
    onAccepted?.()
    showToast({ message: t("accept.done"), tone: "success" })
    requestPushPermission(device)
  }

  function acceptJob() {
    mutate({ decision: "accept" }, { onSuccess: handleSuccess })
  }

  return { acceptJob, isPending, error, reset }
}
