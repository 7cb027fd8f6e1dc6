import { createJob } from "../api/jobs"
import { createRestaurant, signUp } from "../api/restaurants"
import { test } from "../browser/fixtures"
import { getTranslation } from "./getTranslation"

const request = { urgency: "emergency" } as const

test("home with emergencies", async ({ app, page }) => {
  const restaurant = await createRestaurant()
  const vendor = await createJob({ stage: "scheduled", restaurant, request })
  for (const stage of ["quoted", "invoiced", "slots_proposed"] as const) {
    await createJob({ stage, restaurant, vendor })
  }
  await app.open({ account: restaurant.approver })
  await app.capture("emergency")

  for (const stage of ["assigned", "quoted", "submitted"] as const) {
    await createJob({ stage, restaurant, vendor, request })
  }
  await page
    .getByText(getTranslation("restaurant:home.emergencies", { count: 4 }))
    .scrollIntoViewIfNeeded()
  await app.capture("emergencies")
})

test("an owner's setup list", async ({ app, page }) => {
  await app.open({ account: await signUp() })
  await app.capture("first-day")

  await page
    .getByText(getTranslation("setup:steps.add_equipment"))
    .scrollIntoViewIfNeeded()
  await app.capture("first-day-steps")
})

test("a coordinator's setup list", async ({ app }) => {
  await app.network.stubRequests("GET /setup", {
    steps: [
      { name: "add_vendor", isDone: true },
      { name: "add_rates", isDone: false },
      { name: "invite_vendor_user", isDone: false },
      { name: "invite_coordinator", isDone: false },
    ],
  })
  await app.network.stubRequests("GET /jobs", { results: [], next: null })
  await app.network.stubRequests("GET /jobs/counts", {})
  await app.open({ role: "coordinator" })
  await app.capture("first-day-queue")
})
