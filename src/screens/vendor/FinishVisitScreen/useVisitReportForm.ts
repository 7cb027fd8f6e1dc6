import { zodResolver } from "@hookform/resolvers/zod"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useState } from "react"
import { useForm, type UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { ApiError, applyFieldErrors, showErrorToast } from "services/api/errors"
import { getRejectionCode, INVALID_TIME_CODE } from "services/outbox/itemState"
import { listUnsentVisits } from "services/outbox/visitItems"
import {
  EMPTY_VISIT_REPORT,
  getReportBody,
  getReportValues,
  listReportFiles,
  type VisitReport,
  visitReportSchema,
} from "services/outbox/visitReport"
import { useRuntime } from "services/runtime/useRuntime"
import { showToast } from "services/toast/toast"
import { createUuid } from "utils/createUuid"
import { useDraftSaving } from "../hooks/useDraftSaving"
import type { ReportContext } from "./reportContext"
import { useReportedVisit } from "./useReportedVisit"

type VisitReportForm = {
  form: UseFormReturn<VisitReport>
  sendReport(): Promise<void>
  /** Stays true while the screen closes. */
  isSending: boolean
}

const JOB_STATE_STATUSES = [403, 404, 409]

/** Returns true if other values in the form can resolve `error`. */
function isCorrectable(error: Error): boolean {
  if (!(error instanceof ApiError)) return true
  return (
    !JOB_STATE_STATUSES.includes(error.status) &&
    getRejectionCode(error) !== INVALID_TIME_CODE
  )
}

/** The form opens with the visit's draft, else with its rejected report. */
export function useVisitReportForm(context: ReportContext): VisitReportForm {
  const { t } = useTranslation("visitReports")
  const navigation = useRootNavigation()
  const { outbox } = useRuntime()
  const { visit, draft } = useReportedVisit(context)
  const [isSending, setIsSending] = useState(false)
  const [editedReport] = useState(
    () =>
      listUnsentVisits(outbox.items).find(
        ({ visitId }) => visitId === visit.visitId
      )?.report
  )
  const [clientId] = useState(() => editedReport?.clientId ?? createUuid())
  // A diagnosis visit usually leaves the repair to do, except in an emergency.
  const [emptyReport] = useState(() => ({
    ...EMPTY_VISIT_REPORT,
    isWorkFinished: context.isEmergency || !context.isDiagnosis,
  }))
  const form = useForm<VisitReport>({
    resolver: zodResolver(visitReportSchema),
    defaultValues:
      draft.readDraft() ??
      (editedReport ? getReportValues(editedReport) : emptyReport),
  })
  useDraftSaving(form.subscribe, draft, emptyReport)

  function handleRejection(error: Error): void {
    showErrorToast(error)
    // If the form has closed, the report stays in the outbox with its reason.
    if (!navigation.isFocused()) return
    if (!isCorrectable(error)) {
      navigation.popTo("UnsentReports")
      return
    }
    if (!editedReport) {
      draft.saveDraft(form.getValues())
      outbox.withdrawItem(clientId)
    }
    applyFieldErrors(error, form.setError)
    setIsSending(false)
  }

  async function sendValues(values: VisitReport): Promise<void> {
    const pendingOutcome = outbox.sendVisitItem(
      {
        ...visit,
        kind: "visitReport",
        clientId,
        occurredAt: editedReport?.occurredAt ?? new Date().toISOString(),
        body: getReportBody(values),
      },
      listReportFiles(values)
    )
    // The outbox has persisted the report by this point.
    draft.clearDraft()
    setIsSending(true)

    const outcome = await pendingOutcome
    if (outcome.status === "rejected") {
      handleRejection(outcome.error)
      return
    }
    // Typing during the upload saves the draft again.
    draft.clearDraft()
    if (outcome.status === "queued") showToast({ message: t("savedToast") })
    if (navigation.isFocused()) navigation.goBack()
  }

  return { form, sendReport: form.handleSubmit(sendValues), isSending }
}
