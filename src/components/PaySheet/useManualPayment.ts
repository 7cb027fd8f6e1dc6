import { usePaymentNoticeForm } from "components/PaymentNoticeFields/usePaymentNoticeForm"
import { useRetainedState } from "hooks/useRetainedState"
import { useSendPaymentNotice } from "services/api/payments"

/** Holds the reference form and the payment notice mutation for the invoice of `jobId`. */
export function useManualPayment(jobId: string) {
  const [retainedReference, setRetainedReference] = useRetainedState(
    "reference",
    ""
  )
  const { control, getValues, handleSubmit } =
    usePaymentNoticeForm(retainedReference)
  const mutation = useSendPaymentNotice(jobId, { showsErrorInline: true })

  function sendNotice(invoiceId: string) {
    return handleSubmit(({ reference }) =>
      mutation.mutate({ invoiceId, reference })
    )()
  }

  return {
    control,
    error: mutation.error,
    isPending: mutation.isPending,
    sendNotice,
    retainReference: () => setRetainedReference(getValues("reference")),
  }
}
