import { useIsOnline } from "hooks/useIsOnline"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useApiWrite } from "services/api/useApiWrite"
import { showToast } from "services/toast/toast"
import type { SelfCheck } from "../guidance/symptoms"
import type { RequestValues } from "../requestForm"
import { useRequestDraft } from "./drafts"

type SelfCheckFix = {
  /** Records `selfCheck` in the equipment's history, then discards the request. */
  reportFix(selfCheck: SelfCheck): void
  isRecording: boolean
}

export function useSelfCheckFix({
  clientId,
  equipmentId,
  description,
}: RequestValues): SelfCheckFix {
  const { t } = useTranslation("request")
  const navigation = useRootNavigation()
  const isOnline = useIsOnline()
  const { clearDraft } = useRequestDraft(clientId)
  const recordFix = useApiWrite(
    "POST /equipment/{equipmentId}/self-check-fixes",
    { params: { path: { equipmentId: equipmentId ?? "" } } }
  )

  function closeRequest(message: string): void {
    clearDraft()
    navigation.goBack()
    showToast({ message, tone: "success" })
  }

  function reportFix(selfCheck: SelfCheck): void {
    if (!equipmentId) return closeRequest(t("selfChecks.noRequestSent"))
    if (!isOnline) return closeRequest(t("selfChecks.notRecorded"))
    recordFix.mutate(
      { selfCheck, description, clientId },
      { onSuccess: () => closeRequest(t("selfChecks.recorded")) }
    )
  }

  return { reportFix, isRecording: recordFix.isPending }
}
