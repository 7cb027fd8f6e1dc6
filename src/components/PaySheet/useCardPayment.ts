import { useCardChoice } from "hooks/useCardChoice"
import { useRetainedState } from "hooks/useRetainedState"
import { useJob } from "services/api/jobs"
import { isDecline } from "services/api/paymentErrors"
import { usePayInvoice } from "services/api/payments"
import { createUuid } from "utils/createUuid"

/** Holds the selected card and the payment mutation for the invoice of `jobId`. */
export function useCardPayment(jobId: string) {
  const invoice = useJob(jobId).data?.invoices[0]
  const mutation = usePayInvoice(jobId, { showsErrorInline: true })
  // An attempt with an unknown outcome must outlive the sheet.
  const [idempotencyKey, setIdempotencyKey] = useRetainedState(
    "idempotencyKey",
    createUuid
  )
  const [error, setError] = useRetainedState<Error | null>("error", null)

  // The job also lists this sheet's own attempt, until it is fetched again.
  const pendingPayment =
    mutation.isPending || isDecline(error) ? null : invoice?.pendingPayment

  const { findCard, ...cardChoice } = useCardChoice(pendingPayment?.cardId)

  function handleError(paymentError: Error) {
    setError(paymentError)
    // Unless the card was declined, the retry must repeat the same request.
    setIdempotencyKey(isDecline(paymentError) ? createUuid() : idempotencyKey)
  }

  function payInvoice(invoiceId: string, cardId: string) {
    setError(null)
    cardChoice.selectCard(cardId)
    mutation.mutate(
      { invoiceId, cardId, idempotencyKey },
      {
        // The server makes the last charged card the default.
        onSuccess: () => cardChoice.cards.refetch(),
        onError: handleError,
      }
    )
  }

  return {
    ...cardChoice,
    pendingPayment,
    attemptedCard: findCard(mutation.variables?.cardId),
    error,
    isPending: mutation.isPending,
    payInvoice,
    clearError: () => setError(null),
  }
}
