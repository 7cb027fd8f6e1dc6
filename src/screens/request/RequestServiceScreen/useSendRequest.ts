import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import type { UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"
import { ApiError, applyFieldErrors } from "services/api/errors"
import type { RequestInput, SendOutcome } from "services/outbox/types"
import { useRuntime } from "services/runtime/useRuntime"
import { showToast } from "services/toast/toast"
import type { RequestValues } from "../requestForm"
import { useRequestDraft } from "./drafts"

type RequestSender = {
  sendRequest(request: RequestInput): Promise<void>
  /** Set once the request is sent or queued. */
  outcome?: Exclude<SendOutcome, { status: "rejected" }>
}

export function useSendRequest(
  form: UseFormReturn<RequestValues>,
  isEditingQueuedItem: boolean
): RequestSender {
  const { t } = useTranslation("request")
  const navigation = useRootNavigation()
  const { outbox } = useRuntime()
  const clientId = form.getValues("clientId")
  const { saveDraft, clearDraft } = useRequestDraft(clientId)
  const [outcome, setOutcome] = useState<RequestSender["outcome"]>()

  function handleRejection(error: Error): void {
    // If the form has closed, the item stays in the outbox with its `refusalReason`.
    if (navigation.isFocused() && !isEditingQueuedItem) {
      saveDraft(form.getValues())
      outbox.withdrawItem(clientId)
    }
    applyFieldErrors(error, form.setError)
    const jobId = error instanceof ApiError && error.existingId
    showToast({
      message: error.message,
      tone: "error",
      action: jobId
        ? {
            label: t("openExisting"),
            onPress: () => navigation.navigate("JobDetail", { jobId }),
          }
        : undefined,
    })
  }

  async function sendRequest(request: RequestInput): Promise<void> {
    Keyboard.dismiss()
    const pendingResult = outbox.sendRequest(request)
    // The outbox has persisted the request by this point.
    clearDraft()
    const result = await pendingResult
    if (result.status === "rejected") handleRejection(result.error)
    else setOutcome(result)
  }

  return { sendRequest, outcome }
}
