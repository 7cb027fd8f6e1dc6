import { businessSchema } from "components/BusinessFields/businessForm"
import i18n from "locales/i18n"
import {
  createEmailSchema,
  createTextSchema,
  optionalDateSchema,
  phoneSchema,
} from "utils/validation"
import { z } from "zod/v3"
import { categoryIdsSchema } from "../../categoryIdsSchema"

/** A space separates "10013 10014", but belongs to "SW1A 1AA". */
function splitPostcodes(text: string): string[] {
  return text
    .replace(/(\d{4})\s+(?=\d{4})/g, "$1,")
    .split(/[,;\n\t]/)
    .map((postcode) => postcode.trim())
    .filter(Boolean)
}

export const serviceAreaSchema = z
  .string()
  .transform(splitPostcodes)
  .refine(
    (postcodes) => postcodes.length > 0,
    () => ({ message: i18n.t("validation.required") })
  )

export const vendorSchema = businessSchema.extend({
  name: createTextSchema({ max: 120 }),
  categoryIds: categoryIdsSchema,
  serviceAreaPostcodes: serviceAreaSchema,
  phone: phoneSchema,
  dispatchEmail: createEmailSchema({ isOptional: true }),
  paymentInstructions: createTextSchema({ min: 0, max: 1000 }),
  acceptsEmergencies: z.boolean(),
  unavailableUntil: optionalDateSchema,
  insuranceExpiresOn: optionalDateSchema,
})
