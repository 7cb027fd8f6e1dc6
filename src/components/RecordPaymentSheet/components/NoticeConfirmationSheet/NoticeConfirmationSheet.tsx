import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import KeyValueRow from "components/KeyValueRow/KeyValueRow"
import Sheet from "components/Sheet/Sheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import TextButton from "components/TextButton/TextButton"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"

type Props = SheetVisibilityProps & {
  invoiceNumber: string
  amount: string
  notice: Schemas["PaymentNotice"]
  error: unknown
  isLoading: boolean
  onConfirm: () => void
  onNeverArrived?: () => void
}

export default function NoticeConfirmationSheet({
  invoiceNumber,
  amount,
  notice,
  isLoading,
  onConfirm,
  onNeverArrived,
  onDismissed,
  ...sheetProps
}: Props) {
  const { t } = useTranslation("receivables")
  const [isPaymentMissing, setIsPaymentMissing] = useState(false)

  function handleNeverArrived() {
    setIsPaymentMissing(true)
    sheetProps.onClose()
  }

  function handleDismissed() {
    setIsPaymentMissing(false)
    onDismissed?.()
    if (isPaymentMissing) onNeverArrived?.()
  }

  return (
    <Sheet
      {...sheetProps}
      isOnlineOnly
      title={t("received.title")}
      onDismissed={handleDismissed}
      primary={{
        label: t("received.submit", { amount }),
        isIrreversible: true,
        isLoading,
        onPress: onConfirm,
      }}
    >
      <Card>
        <KeyValueRow label={t("received.reference")} value={notice.reference} />
        <KeyValueRow label={t("received.sender")} value={notice.senderName} />
        <KeyValueRow label={t("received.invoice")} value={invoiceNumber} />
      </Card>
      <AppText>{t("received.message")}</AppText>
      {onNeverArrived && (
        <TextButton
          label={t("received.neverArrived")}
          isDisabled={isLoading}
          onPress={handleNeverArrived}
        />
      )}
    </Sheet>
  )
}
