import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useTranslation } from "react-i18next"
import { type PaymentCard, useRemoveCard } from "services/api/cards"
import { formatCardName } from "utils/cardFormat"

type Props = SheetVisibilityProps & { card: PaymentCard }

export default function RemoveCardSheet({ card, ...sheetProps }: Props) {
  const { t } = useTranslation("payments")
  const removal = useRemoveCard()

  return (
    <ConfirmSheet
      {...sheetProps}
      isOnlineOnly
      title={t("cards.removeTitle", { card: formatCardName(card) })}
      message={t("cards.removeMessage")}
      confirmLabel={t("cards.confirmRemoval")}
      onConfirm={() =>
        removal.mutate(card.id, { onSuccess: sheetProps.onClose })
      }
      isLoading={removal.isPending}
      error={removal.error}
    />
  )
}
