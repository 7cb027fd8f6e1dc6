import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useRuntime } from "services/runtime/useRuntime"
import { showToast } from "services/toast/toast"
import type { SelfCheck } from "../guidance/symptoms"
import { MAX_DESCRIPTION_LENGTH, type RequestValues } from "../requestForm"
import { useRequestDraft } from "./drafts"

/** Returns a function that queues a fix for the equipment's history and discards the request. */
export function useSelfCheckFix(
  { clientId, equipmentId, description }: RequestValues,
  showDescriptionError: () => void
): (selfCheck: SelfCheck) => void {
  const { t } = useTranslation("request")
  const navigation = useRootNavigation()
  const { outbox } = useRuntime()
  const { clearDraft } = useRequestDraft(clientId)

  return function reportFix(selfCheck) {
    if (equipmentId) {
      if (description.trim().length > MAX_DESCRIPTION_LENGTH) {
        return showDescriptionError()
      }
      const body = { selfCheck, description, clientId }
      outbox.sendSelfCheckFix({ equipmentId, body })
    }
    clearDraft()
    navigation.goBack()
    showToast({
      message: t(`selfChecks.${equipmentId ? "recorded" : "noRequestSent"}`),
      tone: "success",
    })
  }
}
