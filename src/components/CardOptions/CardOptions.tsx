import Column from "components/Column/Column"
import EmptyState from "components/EmptyState/EmptyState"
import RadioCard from "components/RadioCard/RadioCard"
import TextButton from "components/TextButton/TextButton"
import { useIsOnline } from "hooks/useIsOnline"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import type { PaymentCard } from "services/api/cards"
import { formatCardExpiry, formatCardName } from "utils/cardFormat"

export const CARD_OPTION_HEIGHT = 66

type Props = {
  cards: readonly PaymentCard[]
  selectedCardId: string | undefined
  /** Disables the selection while a payment's outcome is unknown. */
  isLocked: boolean
  onSelect: (cardId: string) => void
  /** Undefined for a user who cannot add a card. */
  onAdd?: () => void
}

export default function CardOptions({
  cards,
  selectedCardId,
  isLocked,
  onSelect,
  onAdd,
}: Props) {
  const { t } = useTranslation("payments")
  const isOnline = useIsOnline()

  if (cards.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="card"
        title={t("cards.emptyTitle")}
        message={t(onAdd ? "cards.emptyMessage" : "cards.emptyReadOnlyMessage")}
      />
    )
  }
  return (
    <Column gap="xs">
      <Column gap="sm" role="radiogroup" aria-label={t("cards.title")}>
        {cards.map((card) => (
          <RadioCard
            key={card.id}
            title={formatCardName(card)}
            subtitle={formatCardExpiry(card)}
            isSelected={card.id === selectedCardId}
            isDisabled={isLocked && card.id !== selectedCardId}
            onPress={() => onSelect(card.id)}
          />
        ))}
      </Column>
      {onAdd && (
        <TextButton
          icon={Plus}
          label={t("card.add")}
          isDisabled={isLocked || !isOnline}
          onPress={onAdd}
        />
      )}
    </Column>
  )
}
