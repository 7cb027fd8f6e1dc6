import { formatInTimeZone } from "date-fns-tz"
import { addDays } from "date-fns/addDays"
import type { Schemas } from "services/api/types"
import { signInAsRole } from "./accounts"
import { getCategory } from "./categories"
import type { Restaurant } from "./restaurants"
import { createVendor } from "./vendors"

const HOOD_SLUG = "hood-cleaning"

export function getLocalDate(
  { location }: Restaurant,
  daysAhead: number
): string {
  return formatInTimeZone(
    addDays(new Date(), daysAhead),
    location.timezone,
    "yyyy-MM-dd"
  )
}

export async function createHoodVendor(): Promise<Schemas["Vendor"]> {
  return (await createVendor({ categorySlug: HOOD_SLUG })).vendor
}

/** Hood cleaning every 90 days, too far ahead for the scheduler to create a job. */
export async function createPlan(
  restaurant: Restaurant,
  fields: Partial<Schemas["NewPlanInputRequest"]> = {}
): Promise<Schemas["Plan"]> {
  const coordinator = await signInAsRole("coordinator")
  return coordinator.api.post("/plans", {
    locationId: restaurant.location.id,
    categoryId: (await getCategory(HOOD_SLUG)).id,
    vendorId: (await createHoodVendor()).id,
    everyDays: 90,
    nextDue: getLocalDate(restaurant, 60),
    ...fields,
  })
}

export async function requestPlan({
  approver,
  location,
}: Restaurant): Promise<Schemas["PlanRequest"]> {
  return approver.api.post("/plan-requests", {
    locationId: location.id,
    categoryId: (await getCategory(HOOD_SLUG)).id,
    everyDays: 30,
    note: "We added a wood grill. Sunday nights are best.",
  })
}

export async function createRecommendation(
  { location }: Restaurant,
  fields: Partial<Schemas["NewRecommendationInputRequest"]> = {}
): Promise<Schemas["Recommendation"]> {
  const coordinator = await signInAsRole("coordinator")
  return coordinator.api.post("/recommendations", {
    locationId: location.id,
    categoryId: (await getCategory(HOOD_SLUG)).id,
    title: "Clean the duct",
    reason: "Grease is dripping from the duct above the grill.",
    estCost: "480.00",
    priority: "high",
    ...fields,
  })
}

/** Drafts hood cleaning, a suppression inspection and extinguisher service. */
export async function saveWoodFiredProfile({
  approver,
  location,
}: Restaurant): Promise<void> {
  const answers: Schemas["KitchenAnswers"] = {
    cookingVolume: "moderate",
    cookingFuel: "solid",
    hasHood: true,
    greaseTrap: "none",
    waterHardness: "soft",
  }
  await approver.api.put(`/locations/${location.id}/kitchen-profile`, answers)
}
