import { zodResolver } from "@hookform/resolvers/zod"
import type { UseMutationResult } from "@tanstack/react-query"
import ActionFooter from "components/ActionFooter/ActionFooter"
import FieldMessage from "components/FieldMessage/FieldMessage"
import Notice from "components/Notice/Notice"
import PricedDocumentTotals from "components/PricedDocumentTotals/PricedDocumentTotals"
import Header from "components/Header/Header"
import Screen from "components/Screen/Screen"
import { useSeenValue } from "hooks/useSeenValue"
import FileClock from "lucide-react-native/icons/file-clock"
import { useRootNavigation } from "navigation/useRootNavigation"
import { type ReactNode, useRef, useState } from "react"
import { type FieldErrors, useForm, Watch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"
import { ApiError, isEditConflict } from "services/api/errors"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { showToast } from "services/toast/toast"
import { createUuid } from "utils/createUuid"
import { formatMoney } from "utils/numberFormat"
import { findApprovedCallOut } from "utils/quotes"
import { formatJobSubtitle } from "../../formatJobSubtitle"
import { useDraftSaving } from "../../hooks/useDraftSaving"
import ConflictNotice from "./components/ConflictNotice/ConflictNotice"
import {
  pricedDocumentSchema,
  convertToApiLine,
  createPricedDocumentValues,
  type EvidenceValues,
  getDocumentIds,
  type InvoiceValues,
  lineSchema,
  type LineValues,
  type PricedDocumentSubmission,
  type PricedDocumentValues,
} from "./pricedDocumentForm"
import { calculateTotals, findTotalsError } from "./pricedDocumentTotals"
import DraftNotice from "./components/DraftNotice/DraftNotice"
import EvidenceFields from "./components/EvidenceFields/EvidenceFields"
import InvoiceNumberField from "./components/InvoiceNumberField/InvoiceNumberField"
import InvoicePdfField from "./components/InvoicePdfField/InvoicePdfField"
import LineList from "./components/LineList/LineList"
import { usePricedDocumentDrafts } from "./usePricedDocumentDrafts"

type Props = {
  job: JobDetail
  title: string
  draftKey: string
  /** Identifies the document that a draft starts from. Undefined for a job's first. */
  sourceId?: string
  initialLines: readonly Schemas["Line"][]
  /** Adds the fields for a diagnosis, photos and a guarantee. */
  initialEvidence?: EvidenceValues
  /** Adds the fields for an invoice's number and PDF. The number may arrive late. */
  invoiceDefaults?: InvoiceValues
  mutation: UseMutationResult<JobDetail, Error, PricedDocumentSubmission>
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
  sourceId,
  initialLines,
  initialEvidence,
  invoiceDefaults,
  mutation,
  getSendLabel,
  getSuccessMessage,
  notice,
  renderTotalNotice,
}: Props) {
  const { t } = useTranslation("vendor")
  const navigation = useRootNavigation()
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null)
  const seenJob = useSeenValue(job, mutation.error)
  const { draft, earlierValues, clearAllDrafts } = usePricedDocumentDrafts(
    draftKey,
    sourceId
  )
  const [restoredValues, setRestoredValues] = useState(draft.readDraft)
  const [initialValues] = useState(() =>
    createPricedDocumentValues(initialLines, initialEvidence, invoiceDefaults)
  )
  const [openIndex, setOpenIndex] = useState<number | null>(0)
  const form = useForm({
    resolver: zodResolver(pricedDocumentSchema),
    // A draft from release 1.0.0 has no `evidence` or `invoice`.
    defaultValues: { ...initialValues, ...restoredValues },
  })
  useDraftSaving(form.subscribe, draft, initialValues)

  function handleDiscardDraft() {
    form.reset(initialValues)
    draft.clearDraft()
    setRestoredValues(undefined)
    setOpenIndex(0)
  }

  function handleRestoreDraft({
    lines,
    evidence = initialEvidence,
    invoice = initialValues.invoice,
  }: PricedDocumentValues) {
    const values = { ...initialValues, lines, evidence, invoice }
    form.reset(values)
    setRestoredValues(values)
  }

  function handleSuccess(updatedJob: JobDetail) {
    clearAllDrafts()
    showToast({ message: getSuccessMessage(updatedJob), tone: "success" })
    navigation.goBack()
  }

  function handleError(error: Error) {
    const numberError = error instanceof ApiError && error.fields.invoiceNumber
    if (numberError) form.setError("invoice.number", { message: numberError })
    if (numberError || isEditConflict(error))
      scrollRef.current?.scrollTo({ y: 0 })
    // The server already has this `clientId`, so the next submit is a revision.
    if (error instanceof ApiError && error.code === "client_id_conflict") {
      form.setValue("clientId", createUuid())
    }
  }

  function showFirstError(errors: FieldErrors<PricedDocumentValues>) {
    if (errors.invoice) return scrollRef.current?.scrollTo({ y: 0 })
    if (!errors.lines) return scrollRef.current?.scrollToEnd()
    const lines = form.getValues("lines")
    setOpenIndex(lines.findIndex((line) => !lineSchema.safeParse(line).success))
    showToast({ message: t("editor.invalidLine"), tone: "error" })
  }

  const submitForm = form.handleSubmit(
    (values) =>
      mutation.mutate(
        {
          ...values,
          lines: values.lines.map(convertToApiLine),
          expectedValues: getDocumentIds(seenJob),
        },
        {
          onSuccess: handleSuccess,
          onError: handleError,
        }
      ),
    showFirstError
  )

  function handleSend() {
    // A retry must repeat this number, even if the suggestion changes meanwhile.
    if (invoiceDefaults?.number && form.getValues("invoice.number") === null)
      form.setValue("invoice.number", invoiceDefaults.number)
    return submitForm()
  }

  function renderTotals(lines: LineValues[]) {
    const totals = calculateTotals(lines, job)
    return (
      <>
        <PricedDocumentTotals totals={totals} currency={job.currency} />
        {!findTotalsError(totals, job.currency) &&
          renderTotalNotice(totals.total, lines)}
      </>
    )
  }

  function renderFooter(lines: LineValues[]) {
    const totals = calculateTotals(lines, job)
    const totalsError = findTotalsError(totals, job.currency)
    return (
      <ActionFooter
        isOnlineOnly
        primary={{
          label: getSendLabel(formatMoney(totals.total, job.currency)),
          isIrreversible: true,
          // The amount in the label changes only as the user types.
          actionKey: job.id,
          onPress: handleSend,
          isDisabled: lines.length === 0 || totalsError !== undefined,
          isLoading: mutation.isPending,
        }}
      >
        <FieldMessage error={totalsError} />
      </ActionFooter>
    )
  }

  // Only Watch subscribes to the lines, so a keystroke renders no other line.
  return (
    <Screen
      scrollRef={scrollRef}
      header={<Header title={title} subtitle={formatJobSubtitle(job)} />}
      footer={
        <Watch control={form.control} name="lines" render={renderFooter} />
      }
    >
      {isEditConflict(mutation.error) && <ConflictNotice job={seenJob} />}
      {notice}
      {earlierValues && !restoredValues && (
        <Notice
          tone="neutral"
          icon={FileClock}
          title={t("editor.earlierDraft.title", {
            amount: formatMoney(
              calculateTotals(earlierValues.lines, job).total,
              job.currency
            ),
          })}
          message={t("editor.earlierDraft.message")}
          action={{
            label: t("editor.earlierDraft.open"),
            color: "accent",
            onPress: () => handleRestoreDraft(earlierValues),
          }}
        />
      )}
      {restoredValues && <DraftNotice onDiscard={handleDiscardDraft} />}
      {invoiceDefaults && (
        <InvoiceNumberField
          control={form.control}
          job={job}
          suggestedNumber={invoiceDefaults.number}
        />
      )}
      <LineList
        form={form}
        job={job}
        openIndex={openIndex}
        onOpen={setOpenIndex}
      />
      <Watch control={form.control} name="lines" render={renderTotals} />
      {invoiceDefaults && <InvoicePdfField control={form.control} />}
      {initialEvidence && (
        <EvidenceFields
          control={form.control}
          isInitiallyOpen={findApprovedCallOut(job) !== undefined}
        />
      )}
    </Screen>
  )
}
