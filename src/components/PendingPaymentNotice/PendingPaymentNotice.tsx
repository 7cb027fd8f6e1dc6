import Notice from "components/Notice/Notice"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"

type Props = { payment: Schemas["PendingPayment"] }

export default function PendingPaymentNotice({ payment }: Props) {
  const { t } = useTranslation("payments")
  const { cardBrand: brand, cardLast4: last4 } = payment

  return (
    <Notice
      isAlert
      tone="warning"
      title={last4 ? t("pending.cardTitle", { brand, last4 }) : undefined}
      message={t(last4 ? "pending.payerMessage" : "pending.message")}
    />
  )
}
