import i18n from "locales/i18n"
import type { Category } from "services/api/categories"
import type { RateCard } from "services/api/rateCards"
import type { Schemas } from "services/api/types"
import { groupCategories, type GroupedCategories } from "./categorySearch"
import { formatTime } from "./dateFormat"
import { formatShortMoney } from "./numberFormat"

/** The categories of one group that have the same rates. */
export type RateSet = {
  key: string
  group: GroupedCategories
  rates: Schemas["Rates"]
  categories: Category[]
  rateCards: RateCard[]
}

/** "$110/h · $165/h after hours · $75 trip", or "$110/h + $75 trip" when short. */
export function formatRates(
  rates: Schemas["Rates"],
  style: "full" | "short" = "full"
): string {
  return i18n.t(`coordinator:rates.summary.${style}`, {
    hourly: formatShortMoney(rates.hourlyRate, rates.currency),
    afterHours: formatShortMoney(rates.afterHoursRate, rates.currency),
    trip: formatShortMoney(rates.tripFee, rates.currency),
  })
}

/** "$110/h + $75 trip", or "$165/h after hours + $75 trip" */
export function formatApplicableRate(
  rate: Schemas["ApplicableRate"],
  tripFee: string,
  currency: string
): string {
  const style = rate.isAfterHours ? "afterHours" : "short"
  return i18n.t(`coordinator:rates.summary.${style}`, {
    hourly: formatShortMoney(rate.amount, currency),
    trip: formatShortMoney(tripFee, currency),
  })
}

/** Formats the bounds of the hours in which `hourlyRate` applies. */
export function formatStandardHours(): { start: string; end: string } {
  const formatHour = (hour: number): string =>
    formatTime(new Date(Date.UTC(2000, 0, 1, hour)), "UTC", { isCompact: true })
  return { start: formatHour(7), end: formatHour(19) }
}

/** Groups `rateCards` into rate sets, in the order of `categories`. */
export function groupRateCards(
  rateCards: readonly RateCard[],
  categories: Category[]
): RateSet[] {
  const setsByKey = new Map<string, RateSet>()
  for (const group of groupCategories(categories)) {
    for (const category of group.categories) {
      for (const card of rateCards.filter(
        ({ categoryId }) => categoryId === category.id
      )) {
        const key = [
          group.group,
          card.hourlyRate,
          card.afterHoursRate,
          card.tripFee,
          card.currency,
        ].join()
        const rateSet = setsByKey.get(key) ?? {
          key,
          group,
          rates: card,
          categories: [],
          rateCards: [],
        }
        rateSet.categories.push(category)
        rateSet.rateCards.push(card)
        setsByKey.set(key, rateSet)
      }
    }
  }
  return [...setsByKey.values()]
}

/** Returns the IDs of `vendor`'s categories that have no card in `rateCards`. */
export function getUnpricedCategoryIds(
  vendor: Schemas["Vendor"],
  rateCards: readonly RateCard[]
): string[] {
  const pricedIds = new Set(rateCards.map(({ categoryId }) => categoryId))
  return vendor.categoryIds.filter((id) => !pricedIds.has(id))
}
