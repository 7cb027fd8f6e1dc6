import { zodResolver } from "@hookform/resolvers/zod"
import type { UseMutationResult } from "@tanstack/react-query"
import ActionFooter from "components/ActionFooter/ActionFooter"
import PricedDocumentTotals from "components/PricedDocumentTotals/PricedDocumentTotals"
import Header from "components/Header/Header"
import Screen from "components/Screen/Screen"
import { useDraft } from "hooks/useDraft"
import { useRootNavigation } from "navigation/useRootNavigation"
import { type ReactNode, useState } from "react"
import { useForm, Watch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { ApiError } from "services/api/errors"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { showToast } from "services/toast/toast"
import { createUuid } from "utils/createUuid"
import { formatMoney } from "utils/numberFormat"
import { formatJobSubtitle } from "../../formatJobSubtitle"
import { useDraftSaving } from "../../hooks/useDraftSaving"
import {
  pricedDocumentSchema,
  type PricedDocumentValues,
  createPricedDocumentValues,
  lineSchema,
  type LineValues,
} from "./pricedDocumentForm"
import { calculateTotals } from "./pricedDocumentTotals"
import DraftNotice from "./components/DraftNotice/DraftNotice"
import LineList from "./components/LineList/LineList"

type Props = {
  job: JobDetail
  title: string
  draftKey: string
  initialLines: readonly Schemas["Line"][]
  mutation: UseMutationResult<JobDetail, Error, Schemas["LinesInputRequest"]>
  getSendLabel: (amount: string) => string
  getSuccessMessage: (updatedJob: JobDetail) => string
  /** Shown above the lines. */
  notice?: ReactNode
  /** Shown under the live total. */
  renderTotalNotice: (total: string, lines: LineValues[]) => ReactNode
}

export default function PricedDocumentEditor({
  job,
  title,
  draftKey,
  initialLines,
  mutation,
  getSendLabel,
  getSuccessMessage,
  notice,
  renderTotalNotice,
}: Props) {
  const { t } = useTranslation("vendor")
  const navigation = useRootNavigation()
  const draft = useDraft<PricedDocumentValues>(draftKey)
  const [restoredValues, setRestoredValues] = useState(draft.readDraft)
  const [initialValues] = useState(() =>
    createPricedDocumentValues(initialLines)
  )
  const [openIndex, setOpenIndex] = useState<number | null>(0)
  const form = useForm({
    resolver: zodResolver(pricedDocumentSchema),
    defaultValues: restoredValues ?? initialValues,
  })
  useDraftSaving(form.subscribe, draft, initialValues)

  function handleDiscardDraft() {
    form.reset(initialValues)
    draft.clearDraft()
    setRestoredValues(undefined)
    setOpenIndex(0)
  }

  function handleSuccess(updatedJob: JobDetail) {
    draft.clearDraft()
    showToast({ message: getSuccessMessage(updatedJob), tone: "success" })
    navigation.goBack()
  }

  function handleError(error: Error) {
    // The server already has this `clientId`, so the next submit is a revision.
    if (error instanceof ApiError && error.code === "client_id_conflict") {
      form.setValue("clientId", createUuid())
    }
  }

  function openFirstInvalidLine() {
    const lines = form.getValues("lines")
    setOpenIndex(lines.findIndex((line) => !lineSchema.safeParse(line).success))
    showToast({ message: t("editor.invalidLine"), tone: "error" })
  }

  const handleSend = form.handleSubmit(
    (values) =>
      mutation.mutate(values, {
        onSuccess: handleSuccess,
        onError: handleError,
      }),
    openFirstInvalidLine
  )

  function renderTotals(lines: LineValues[]) {
    const totals = calculateTotals(lines, job.taxRate)
    return (
      <>
        <PricedDocumentTotals totals={totals} currency={job.currency} />
        {renderTotalNotice(totals.total, lines)}
      </>
    )
  }

  function renderFooter(lines: LineValues[]) {
    const { total } = calculateTotals(lines, job.taxRate)
    return (
      <ActionFooter
        isOnlineOnly
        primary={{
          label: getSendLabel(formatMoney(total, job.currency)),
          isIrreversible: true,
          // The amount in the label changes only as the user types.
          actionKey: job.id,
          onPress: handleSend,
          isDisabled: lines.length === 0,
          isLoading: mutation.isPending,
        }}
      />
    )
  }

  // Only Watch subscribes to the lines, so a keystroke renders no other line.
  return (
    <Screen
      header={<Header title={title} subtitle={formatJobSubtitle(job)} />}
      footer={
        <Watch control={form.control} name="lines" render={renderFooter} />
      }
    >
      {notice}
      {restoredValues && <DraftNotice onDiscard={handleDiscardDraft} />}
      <LineList
        form={form}
        job={job}
        openIndex={openIndex}
        onOpen={setOpenIndex}
      />
      <Watch control={form.control} name="lines" render={renderTotals} />
    </Screen>
  )
}
