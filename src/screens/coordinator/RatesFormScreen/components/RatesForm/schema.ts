import { getCurrencies } from "react-native-localize"
import { categoryIdsSchema } from "screens/coordinator/categoryIdsSchema"
import type { RateCard } from "services/api/rateCards"
import type { Vendor } from "services/api/vendors"
import { formatDecimalInput } from "utils/decimalInput"
import { getUnpricedCategoryIds } from "utils/rates"
import { createChoiceSchema, createDecimalSchema } from "utils/validation"
import { z } from "zod/v3"

export const RATE_NAMES = ["hourlyRate", "afterHoursRate", "tripFee"] as const

export const ratesSchema = z.object({
  categoryIds: categoryIdsSchema,
  hourlyRate: createDecimalSchema(),
  afterHoursRate: createDecimalSchema(),
  tripFee: createDecimalSchema(),
  currency: createChoiceSchema(),
})

export type RatesValues = z.infer<typeof ratesSchema>

/** Returns the rates of `editedIds`, or else selects `vendor`'s unpriced categories. */
export function getInitialRates(
  vendor: Vendor,
  rateCards: RateCard[],
  editedIds: string[] = []
): RatesValues {
  const editedCards = rateCards.filter(({ id }) => editedIds.includes(id))
  const card = editedCards.at(0)
  return {
    categoryIds: card
      ? editedCards.map(({ categoryId }) => categoryId)
      : getUnpricedCategoryIds(vendor, rateCards),
    hourlyRate: formatDecimalInput(card?.hourlyRate, 2),
    afterHoursRate: formatDecimalInput(card?.afterHoursRate, 2),
    tripFee: formatDecimalInput(card?.tripFee, 2),
    currency: (card ?? rateCards.at(0))?.currency ?? getCurrencies()[0] ?? "",
  }
}
