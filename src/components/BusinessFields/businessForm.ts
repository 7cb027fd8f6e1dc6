import { taxIdSchema } from "components/TaxIdField/schema"
import type { Vendor } from "services/api/vendors"
import { createDecimalSchema, createTextSchema } from "utils/validation"
import { z } from "zod/v3"

const DEFAULT_PAYMENT_TERMS_DAYS = 30

export const businessSchema = z.object({
  billingAddress: createTextSchema({ min: 0, max: 300 }),
  taxId: taxIdSchema,
  paymentTermsDays: createDecimalSchema({ maxDecimals: 0, max: 365 }).transform(
    Number
  ),
})

export type BusinessValues = z.input<typeof businessSchema>

export function getBusinessValues(vendor?: Vendor): BusinessValues {
  return {
    billingAddress: vendor?.billingAddress ?? "",
    taxId: vendor?.taxId ?? "",
    paymentTermsDays: String(
      vendor?.paymentTermsDays ?? DEFAULT_PAYMENT_TERMS_DAYS
    ),
  }
}
