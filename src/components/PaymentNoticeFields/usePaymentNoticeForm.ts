import { zodResolver } from "@hookform/resolvers/zod"
import { useForm, type UseFormReturn } from "react-hook-form"
import { createTextSchema } from "utils/validation"
import { z } from "zod/v3"

export const MAX_PAYMENT_REFERENCE_LENGTH = 200

export type PaymentNoticeValues = { reference: string }

export function usePaymentNoticeForm(
  reference = ""
): UseFormReturn<PaymentNoticeValues> {
  return useForm({
    defaultValues: { reference },
    resolver: zodResolver(
      z.object({
        reference: createTextSchema({ max: MAX_PAYMENT_REFERENCE_LENGTH }),
      })
    ),
  })
}
