import Big from "big.js"
import i18n from "locales/i18n"
import type { Location } from "services/api/locations"
import { formatTaxSettings } from "utils/numberFormat"
import { createDecimalSchema } from "utils/validation"
import { z } from "zod/v3"

/** Converts a typed percentage to the API's fraction. */
export const taxRateSchema = z.object({
  taxRate: createDecimalSchema({ maxDecimals: 3, max: 100 }).transform(
    (percentage) => Big(percentage).div(100).toFixed(5)
  ),
})

export function describeTaxRate(location: Location): string {
  return location.isTaxRateSet
    ? formatTaxSettings(location)
    : i18n.t("coordinator:tax.neverSet")
}
