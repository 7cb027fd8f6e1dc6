import { vendorSchema } from "screens/coordinator/components/VendorForm/schema"
import { ratesSchema } from "screens/coordinator/RatesFormScreen/components/RatesForm/schema"
import type { Category } from "services/api/categories"
import type { VendorSuggestion } from "services/api/vendorPreferences"
import type { z } from "zod/v3"

export const suggestedVendorSchema = vendorSchema
  .pick({
    name: true,
    serviceAreaPostcodes: true,
    phone: true,
    dispatchEmail: true,
  })
  .merge(ratesSchema.omit({ currency: true }))

export function getInitialValues(
  suggestion: VendorSuggestion,
  categories: Category[]
): z.input<typeof suggestedVendorSchema> {
  return {
    name: suggestion.name,
    categoryIds: categories
      .filter(({ group }) => suggestion.categoryGroups.includes(group))
      .map(({ id }) => id),
    serviceAreaPostcodes: suggestion.postcodes.join(", "),
    phone: suggestion.phone,
    dispatchEmail: suggestion.email,
    hourlyRate: "",
    afterHoursRate: "",
    tripFee: "",
  }
}
