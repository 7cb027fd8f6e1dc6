import ErrorNotice from "components/ErrorNotice/ErrorNotice"
import Notice from "components/Notice/Notice"
import { useTranslation } from "react-i18next"
import type { PaymentCard } from "services/api/cards"
import { isDecline, isOutcomeUnknown } from "services/api/paymentErrors"

type Props = { error: Error; card: PaymentCard | undefined }

export default function PaymentErrorNotice({ error, card }: Props) {
  const { t } = useTranslation("payments")

  if (isOutcomeUnknown(error)) {
    return (
      <Notice
        isAlert
        tone="warning"
        title={t("pay.unknownTitle")}
        message={t("pay.unknownMessage")}
      />
    )
  }
  if (isDecline(error) && card) {
    return (
      <Notice
        isAlert
        tone="accent"
        title={error.message}
        message={t("pay.declinedMessage", { last4: card.last4 })}
      />
    )
  }
  return <ErrorNotice error={error} />
}
