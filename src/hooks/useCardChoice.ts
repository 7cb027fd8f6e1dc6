import { useCards } from "services/api/cards"
import { useRetainedState } from "./useRetainedState"

/** Holds the chosen one of the saved cards. `lockedCardId` overrides the choice. */
export function useCardChoice(lockedCardId?: string) {
  const cards = useCards()
  const [chosenCardId, setChosenCardId] = useRetainedState<string | undefined>(
    "chosenCardId",
    undefined
  )

  const findCard = (cardId: string | undefined) =>
    cards.data?.find((card) => card.id === cardId)

  async function selectNewCard() {
    const { data: updatedCards } = await cards.refetch()
    const newCard = updatedCards?.find((card) => !findCard(card.id))
    if (newCard) setChosenCardId(newCard.id)
  }

  return {
    cards,
    selectedCard:
      findCard(lockedCardId ?? chosenCardId) ??
      cards.data?.find((card) => card.isDefault),
    findCard,
    selectCard: setChosenCardId,
    selectNewCard,
  }
}
