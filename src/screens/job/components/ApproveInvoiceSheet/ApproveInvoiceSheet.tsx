import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import ActionButtons from "components/ActionButtons/ActionButtons"
import Row from "components/Row/Row"
import Sheet from "components/Sheet/Sheet"
import StatTile from "components/StatTile/StatTile"
import TextField from "components/TextField/TextField"
import { useDecideInvoice } from "services/api/jobActions"
import type { Schemas } from "services/api/types"
import { useIsLargeText } from "hooks/useIsLargeText"
import { formatMoney } from "utils/numberFormat"
import { listAuditFindings } from "../../pricedDocumentWarnings"
import { bindSheetAction, INLINE_ERROR } from "../../bindSheetAction"
import type { JobSheets } from "../../hooks/useJobSheets"
import PricedDocumentChanges from "../PricedDocumentChanges/PricedDocumentChanges"
import DifferenceNotice from "../DifferenceNotice/DifferenceNotice"

const MAX_NOTE_LENGTH = 1000

type Props = { sheets: JobSheets; invoice: Schemas["Invoice"] }

/** Shows what the audit found before an invoice is approved. */
export default function ApproveInvoiceSheet({ sheets, invoice }: Props) {
  const { t } = useTranslation("job")
  const { id: jobId, currency, allowedActions } = sheets.job
  const { comparison, isFlagged } = invoice
  const [note, setNote] = useState("")
  // A pinned note explains a disabled Approve, but in large text it hides the audit.
  const isNotePinned = !useIsLargeText()
  const isDisputeNextRef = useRef(false)
  const mutation = useDecideInvoice(jobId, INLINE_ERROR)
  const { sheetProps, submit } = bindSheetAction({
    sheets,
    name: "approve_invoice",
    mutation,
    successMessage: t("approval.done"),
  })
  const total = formatMoney(invoice.total, currency)

  function handleDispute() {
    isDisputeNextRef.current = true
    sheets.close()
  }

  function handleDismissed() {
    mutation.reset()
    if (isDisputeNextRef.current) sheets.open("dispute_invoice")
    isDisputeNextRef.current = false
  }

  const noteField = (
    <TextField
      multiline
      label={t(isFlagged ? "approval.requiredNote" : "approval.optionalNote")}
      placeholder={isFlagged ? t("approval.placeholder") : undefined}
      hint={t("approval.noteHint")}
      maxLength={MAX_NOTE_LENGTH}
      value={note}
      onChangeText={setNote}
    />
  )

  return (
    <Sheet
      {...sheetProps}
      onDismissed={handleDismissed}
      title={t("approval.title")}
      isBusy={mutation.isPending}
      footer={
        <>
          {isNotePinned && noteField}
          <ActionButtons
            isOnlineOnly
            secondary={
              allowedActions.includes("dispute_invoice")
                ? { label: t("actions.dispute"), onPress: handleDispute }
                : undefined
            }
            primary={{
              label: t("actions.approve", { amount: total }),
              isDisabled: isFlagged && !note.trim(),
              isLoading: mutation.isPending,
              onPress: () =>
                submit({ invoiceId: invoice.id, decision: "approve", note }),
            }}
          />
        </>
      }
    >
      {comparison && (
        <>
          {isFlagged && (
            <DifferenceNotice
              isFlagged
              comparison={comparison}
              currency={currency}
              message={t("approval.flaggedMessage")}
            />
          )}
          <Row isWrapping gap="md" align="stretch">
            <StatTile
              label={t("tabs.quote")}
              value={formatMoney(comparison.quotedTotal, currency)}
            />
            <StatTile label={t("tabs.invoice")} value={total} />
          </Row>
          <PricedDocumentChanges
            comparison={comparison}
            findings={listAuditFindings(invoice.audit, currency)}
            currency={currency}
          />
        </>
      )}
      {!isNotePinned && noteField}
    </Sheet>
  )
}
