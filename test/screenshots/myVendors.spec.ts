import { createJob } from "../api/jobs"
import { createPlan, requestPlan } from "../api/maintenance"
import {
  createLocation,
  createRestaurant,
  type Restaurant,
} from "../api/restaurants"
import {
  blockVendor,
  preferVendor,
  rateVendor,
  suggestVendor,
} from "../api/vendorPreferences"
import { createVendor } from "../api/vendors"
import { test } from "../browser/fixtures"
import { pressButton, pressRow } from "./interactions"

async function createCompletedJob(
  restaurant: Restaurant,
  namePrefix: string,
  categorySlug: string
) {
  const vendor = await createVendor({ namePrefix, categorySlug })
  return createJob({ stage: "completed", restaurant, vendor, categorySlug })
}

test("my vendors", async ({ app, page }) => {
  const restaurant = await createRestaurant()
  const [hoods, fryer, plumbing] = await Promise.all([
    createCompletedJob(restaurant, "Clearstack Hoods", "hood-cleaning"),
    createCompletedJob(restaurant, "Hotside", "fryer-repair"),
    createCompletedJob(restaurant, "QuickFix", "plumbing"),
    createLocation(restaurant, "Harlem"),
    suggestVendor(restaurant, "Sal's Plumbing"),
  ])
  await Promise.all([
    rateVendor(hoods, 5),
    preferVendor(hoods),
    blockVendor(plumbing),
    createPlan(restaurant, { vendorId: hoods.vendor.id }),
  ])
  await app.open({ account: restaurant.approver, route: "MyVendors" })
  await app.capture("my-vendors")
  await pressButton(page, "myVendors:prefer.label", {
    vendor: fryer.vendor.name,
  })
  await app.capture("my-vendors-prefer")
  await pressButton(page, "common:actions.close")
  await pressRow(page, "Sal's Plumbing")
  await app.capture("my-vendors-suggestion")
  await pressButton(page, "common:actions.close")
  await pressRow(page, hoods.vendor.name)
  await app.capture("my-vendors-profile")
  await pressButton(page, "myVendors:block.action")
  await app.capture("my-vendors-block")
})

test("suggesting a vendor", async ({ app, page }) => {
  const { approver } = await createRestaurant()
  await app.open({ account: approver, route: "MyVendors" })
  await app.capture("my-vendors-empty")
  await pressButton(page, "myVendors:suggest.title")
  await app.capture("my-vendors-form")
})

for (const rating of [1, 5]) {
  test(`the offer after a rating of ${rating}`, async ({ app }) => {
    const scenario = await createJob({ stage: "completed" })
    await rateVendor(scenario, rating)
    await app.open({
      account: scenario.approver,
      route: "JobDetail",
      params: { jobId: scenario.job.id },
    })
    await app.capture(`my-vendors-rated-${rating}`)
  })
}

test("suggested vendors", async ({ app, page }) => {
  const { name } = await suggestVendor(await createRestaurant())
  await app.open({
    role: "coordinator",
    route: "Tabs",
    params: { screen: "Vendors" },
  })
  await app.capture("suggested-vendors-link")
  await pressButton(page, "myVendors:review.title")
  await app.capture("suggested-vendors")
  await pressRow(page, name)
  await app.capture("suggested-vendors-detail")
  await pressButton(page, "myVendors:review.add")
  await app.capture("suggested-vendors-rates")
})

test("asking for a plan", async ({ app, page }) => {
  const restaurant = await createRestaurant()
  await requestPlan(restaurant)
  await app.open({
    account: restaurant.approver,
    route: "Tabs",
    params: { screen: "Maintenance", params: { segment: "plans" } },
  })
  await app.capture("plan-requests-pending")
  await pressButton(page, "planRequests:form.title")
  await app.capture("plan-requests-form")
})

test("answering plan requests", async ({ app, page }) => {
  await requestPlan(await createRestaurant())
  await app.open({ role: "coordinator", route: "PlanRequests" })
  await app.capture("plan-requests")
  await pressButton(page, "planRequests:review.decline")
  await app.capture("plan-requests-decline")
})
