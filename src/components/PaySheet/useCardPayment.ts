import { useRetainedState } from "hooks/useRetainedState"
import { useCards } from "services/api/cards"
import { useJob } from "services/api/jobs"
import { usePayInvoice } from "services/api/payments"
import { createUuid } from "utils/createUuid"
import { isDecline } from "./paymentErrors"

/** Holds the selected card and the payment mutation for the invoice of `jobId`. */
export function useCardPayment(jobId: string) {
  const cards = useCards()
  const invoice = useJob(jobId).data?.invoices[0]
  const mutation = usePayInvoice(jobId, { showsErrorInline: true })
  const [chosenCardId, setChosenCardId] = useRetainedState<string | undefined>(
    "chosenCardId",
    undefined
  )
  // An attempt with an unknown outcome must outlive the sheet.
  const [idempotencyKey, setIdempotencyKey] = useRetainedState(
    "idempotencyKey",
    createUuid
  )
  const [error, setError] = useRetainedState<Error | null>("error", null)

  // The job also lists this sheet's own attempt, until it is fetched again.
  const pendingPayment =
    mutation.isPending || isDecline(error) ? null : invoice?.pendingPayment

  const findCard = (cardId: string | undefined) =>
    cards.data?.find((card) => card.id === cardId)
  const selectedCard =
    findCard(pendingPayment?.cardId ?? chosenCardId) ??
    cards.data?.find((card) => card.isDefault)

  function handleError(paymentError: Error) {
    setError(paymentError)
    // Unless the card was declined, the retry must repeat the same request.
    setIdempotencyKey(isDecline(paymentError) ? createUuid() : idempotencyKey)
  }

  function payInvoice(invoiceId: string, cardId: string) {
    setError(null)
    setChosenCardId(cardId)
    mutation.mutate(
      { invoiceId, cardId, idempotencyKey },
      {
        // The server makes the last charged card the default.
        onSuccess: () => cards.refetch(),
        onError: handleError,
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
    pendingPayment,
    attemptedCard: findCard(mutation.variables?.cardId),
    error,
    isPending: mutation.isPending,
    selectCard: setChosenCardId,
    selectNewCard,
    payInvoice,
    clearError: () => setError(null),
  }
}
