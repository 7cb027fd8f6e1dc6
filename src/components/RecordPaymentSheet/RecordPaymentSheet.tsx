import { MAX_PAYMENT_REFERENCE_LENGTH } from "components/PaymentNoticeFields/usePaymentNoticeForm"
import ReasonSheet from "components/ReasonSheet/ReasonSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useTranslation } from "react-i18next"
import { useRecordPayment } from "services/api/payments"
import type { Schemas } from "services/api/types"
import { bindSheetAction, INLINE_ERROR } from "utils/bindSheetAction"
import { formatMoney } from "utils/numberFormat"
import NoticeConfirmationSheet from "./components/NoticeConfirmationSheet/NoticeConfirmationSheet"

type Props = SheetVisibilityProps & {
  jobId: string
  invoice: Pick<
    Schemas["InvoiceSummary"],
    "invoiceNumber" | "total" | "paymentNotice"
  >
  currency: string
  /** Adds a button for a payment that never arrived. Called after the dismissal. */
  onNeverArrived?: () => void
}

/** Confirms the payment notice of `invoice`, or asks for a reference if it has none. */
export default function RecordPaymentSheet({
  jobId,
  invoice: { invoiceNumber, total, paymentNotice },
  currency,
  onNeverArrived,
  ...visibility
}: Props) {
  const { t } = useTranslation("receivables")
  const mutation = useRecordPayment(jobId, INLINE_ERROR)
  const { sheetProps, submit } = bindSheetAction({
    visibility,
    mutation,
    successMessage: t("record.done"),
  })

  if (paymentNotice) {
    return (
      <NoticeConfirmationSheet
        {...sheetProps}
        invoiceNumber={invoiceNumber}
        amount={formatMoney(total, currency)}
        notice={paymentNotice}
        isLoading={mutation.isPending}
        onConfirm={() => submit({ reference: paymentNotice.reference })}
        onNeverArrived={onNeverArrived}
      />
    )
  }
  return (
    <ReasonSheet
      {...sheetProps}
      title={t("record.title")}
      message={t("record.message")}
      fieldLabel={t("record.fieldLabel")}
      submitLabel={t("record.submit")}
      maxLength={MAX_PAYMENT_REFERENCE_LENGTH}
      isLoading={mutation.isPending}
      onSubmit={(reference) => submit({ reference })}
    />
  )
}
