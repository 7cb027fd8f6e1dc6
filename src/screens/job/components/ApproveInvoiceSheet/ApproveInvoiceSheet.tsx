import { useRetainedState } from "hooks/useRetainedState"
import { useTranslation } from "react-i18next"
import ActionButtons from "components/ActionButtons/ActionButtons"
import Notice from "components/Notice/Notice"
import Row from "components/Row/Row"
import Sheet from "components/Sheet/Sheet"
import StatTile from "components/StatTile/StatTile"
import TextField from "components/TextField/TextField"
import { useDecideInvoice } from "services/api/jobActions"
import type { Schemas } from "services/api/types"
import { useCurrentUser } from "services/session/useCurrentUser"
import { useIsLargeText } from "hooks/useIsLargeText"
import { formatMoney } from "utils/numberFormat"
import { listAuditFindings } from "../../pricedDocumentWarnings"
import { bindSheetAction, INLINE_ERROR } from "utils/bindSheetAction"
import type { ActionSheetProps } from "../../actions/types"
import PricedDocumentChanges from "../PricedDocumentChanges/PricedDocumentChanges"
import DifferenceNotice from "../DifferenceNotice/DifferenceNotice"

const MAX_NOTE_LENGTH = 1000

type Props = ActionSheetProps & { invoice: Schemas["Invoice"] }

/** Shows what the audit found before an invoice is approved. */
export default function ApproveInvoiceSheet({
  job,
  invoice,
  visibility,
  replaceSheet,
}: Props) {
  const { t } = useTranslation("job")
  const { id: jobId, currency, allowedActions } = job
  const { comparison, isFlagged } = invoice
  const isCoordinator = useCurrentUser().role === "coordinator"
  const isNoteRequired = isFlagged || isCoordinator
  const [note, setNote] = useRetainedState("note", "")
  // A pinned note explains a disabled Approve, but in large text it hides the audit.
  const isNotePinned = !useIsLargeText()
  const mutation = useDecideInvoice(jobId, INLINE_ERROR)
  const { sheetProps, submit } = bindSheetAction({
    visibility,
    mutation,
    successMessage: t("approval.done"),
  })
  const total = formatMoney(invoice.total, currency)

  const noteField = (
    <TextField
      multiline
      label={t(
        isNoteRequired ? "approval.requiredNote" : "approval.optionalNote"
      )}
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
      title={t("approval.title")}
      isBusy={mutation.isPending}
      footer={
        <>
          {isNotePinned && noteField}
          <ActionButtons
            isOnlineOnly
            secondary={
              allowedActions.includes("dispute_invoice")
                ? {
                    label: t("actions.dispute"),
                    onPress: () => replaceSheet("dispute_invoice"),
                  }
                : undefined
            }
            primary={{
              label: t("actions.approve", { amount: total }),
              isDisabled: isNoteRequired && !note.trim(),
              isLoading: mutation.isPending,
              isIrreversible: true,
              onPress: () =>
                submit({ invoiceId: invoice.id, decision: "approve", note }),
            }}
          />
        </>
      }
    >
      {isCoordinator && <Notice message={t("approval.closedAccount")} />}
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
            findings={listAuditFindings(invoice, currency)}
            currency={currency}
          />
        </>
      )}
      {!isNotePinned && noteField}
    </Sheet>
  )
}
