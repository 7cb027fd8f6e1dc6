import type { Category } from "services/api/categories"
import type { RateCard } from "services/api/rateCards"
import { formatApplicableRate, formatRates, groupRateCards } from "../rates"

const CATEGORIES = [
  { id: "drain", group: "plumbing" },
  { id: "faucet", group: "plumbing" },
  { id: "fryer", group: "cooking" },
] as Category[]

function buildRateCard(categoryId: string, hourlyRate = "110.00"): RateCard {
  return {
    id: `${categoryId}-card`,
    vendorId: "vendor",
    categoryId,
    hourlyRate,
    afterHoursRate: "165.50",
    tripFee: "75.00",
    currency: "USD",
  }
}

function listCategoryIds(rateCards: RateCard[]) {
  return groupRateCards(rateCards, CATEGORIES).map(({ categories }) =>
    categories.map(({ id }) => id)
  )
}

test("equal rates form one set within a group, but not across groups", () => {
  const rateCards = ["fryer", "faucet", "drain"].map((id) => buildRateCard(id))

  expect(listCategoryIds(rateCards)).toEqual([["drain", "faucet"], ["fryer"]])
})

test("a category with a different rate forms its own set", () => {
  const rateCards = [buildRateCard("drain"), buildRateCard("faucet", "90.00")]

  expect(listCategoryIds(rateCards)).toEqual([["drain"], ["faucet"]])
})

test("rates omit zero cents", () => {
  expect(formatRates(buildRateCard("drain"))).toBe(
    "$110/h · $165.50/h after hours · $75 trip"
  )
})

test("an applicable after-hours rate is named as one", () => {
  const rate = { amount: "165.00", isAfterHours: true }

  expect(formatApplicableRate(rate, "75.00", "USD")).toBe(
    "$165/h after hours + $75 trip"
  )
})
