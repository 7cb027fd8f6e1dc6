import Notice from "components/Notice/Notice"
import ReasonSheet from "components/ReasonSheet/ReasonSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { usePermission } from "hooks/usePermission"
import { useSeenValue } from "hooks/useSeenValue"
import Banknote from "lucide-react-native/icons/banknote"
import { useTranslation } from "react-i18next"
import { useWithdrawPaymentNotice } from "services/api/payments"
import type { Schemas } from "services/api/types"
import { bindSheetAction, INLINE_ERROR } from "utils/bindSheetAction"

type Props = SheetVisibilityProps & {
  jobId: string
  notice: Schemas["PaymentNotice"]
}

/** Withdraws `notice`: a payer marks it as not sent, and others as not received. */
export default function WithdrawNoticeSheet({
  jobId,
  notice,
  ...visibility
}: Props) {
  const { t } = useTranslation("paymentNotices")
  const isPayer = usePermission("pay_invoices")
  const mutation = useWithdrawPaymentNotice(jobId, INLINE_ERROR)
  const { reference, sentAt } = useSeenValue(notice, mutation.error)
  const { done, ...texts } = t(isPayer ? "notSent" : "notReceived", {
    returnObjects: true,
  })
  const { sheetProps, submit } = bindSheetAction({
    visibility,
    mutation,
    successMessage: done,
  })

  return (
    <ReasonSheet
      {...sheetProps}
      {...texts}
      isLoading={mutation.isPending}
      onSubmit={(note) => submit({ note, expectedValues: { sentAt } })}
    >
      <Notice tone="neutral" icon={Banknote} title={reference} />
    </ReasonSheet>
  )
}
