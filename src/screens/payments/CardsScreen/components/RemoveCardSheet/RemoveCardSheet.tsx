import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import { useTranslation } from "react-i18next"
import { type PaymentCard, useRemoveCard } from "services/api/cards"
import { formatCardName } from "utils/cardFormat"

type Props = { card: PaymentCard; isOpen: boolean; onClose: () => void }

export default function RemoveCardSheet({ card, isOpen, onClose }: Props) {
  const { t } = useTranslation("payments")
  const removal = useRemoveCard()

  return (
    <ConfirmSheet
      isOnlineOnly
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={removal.reset}
      title={t("cards.removeTitle", { card: formatCardName(card) })}
      message={t("cards.removeMessage")}
      confirmLabel={t("cards.confirmRemoval")}
      onConfirm={() => removal.mutate(card.id, { onSuccess: onClose })}
      isLoading={removal.isPending}
      error={removal.error}
    />
  )
}
