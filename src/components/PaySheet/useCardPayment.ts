import { useState } from "react"
import { useCards } from "services/api/cards"
import { usePayInvoice } from "services/api/payments"
import { createUuid } from "utils/createUuid"
import { isDecline } from "./paymentErrors"

/** The choice of card for a job's invoice, and the attempts to pay with it. */
export function useCardPayment(jobId: string) {
  const cards = useCards()
  const mutation = usePayInvoice(jobId, { showsErrorInline: true })
  const [chosenCardId, setChosenCardId] = useState<string>()
  const [idempotencyKey, setIdempotencyKey] = useState(createUuid)

  const findCard = (cardId: string | undefined) =>
    cards.data?.find((card) => card.id === cardId)
  const selectedCard =
    findCard(chosenCardId) ?? cards.data?.find((card) => card.isDefault)

  function payInvoice(invoiceId: string, cardId: string) {
    mutation.mutate(
      { invoiceId, cardId, idempotencyKey },
      {
        // The card that paid last becomes the default.
        onSuccess: () => cards.refetch(),
        // After any other failure, the retry must repeat the same request.
        onError: (error) => isDecline(error) && setIdempotencyKey(createUuid()),
      }
    )
  }

  async function selectNewCard() {
    const { data: updatedCards } = await cards.refetch()
    const newCard = updatedCards?.find((card) => !findCard(card.id))
    if (newCard) setChosenCardId(newCard.id)
  }

  return {
    cards,
    selectedCard,
    attemptedCard: findCard(mutation.variables?.cardId),
    error: mutation.error,
    isPending: mutation.isPending,
    selectCard: setChosenCardId,
    selectNewCard,
    payInvoice,
    clearError: mutation.reset,
  }
}
