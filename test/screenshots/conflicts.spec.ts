import { signInAsRole } from "../api/accounts"
import { buildLines, createJob } from "../api/jobs"
import { createHoodVendor, createRecommendation } from "../api/maintenance"
import { createRestaurant } from "../api/restaurants"
import { test } from "../browser/fixtures"
import { getTranslation } from "./getTranslation"
import { fillFields, pressButton } from "./interactions"

test("a changed field", async ({ app, page }) => {
  const { approver, requester, job } = await createJob()
  await app.open({
    account: approver,
    route: "EditRequest",
    params: { jobId: job.id },
  })
  await fillFields(page, {
    "request:details.description": "The prep sink leaks at the wall.",
  })
  await requester.api.patch(`/jobs/${job.id}`, {
    description: "Both sinks leak. The water is off.",
  })
  await pressButton(page, "common:actions.save")
  await page.getByText("“Both sinks leak").first().waitFor()
  await app.capture("field")
})

test("changed terms", async ({ app, page }) => {
  const restaurant = await createRestaurant()
  const coordinator = await signInAsRole("coordinator")
  const { id } = await createRecommendation(restaurant, {
    everyDays: 120,
    vendorId: (await createHoodVendor()).id,
  })
  await app.open({
    account: restaurant.approver,
    route: "Tabs",
    params: { screen: "Maintenance" },
  })
  await pressButton(page, "maintenance:decisions.acceptPlan")
  await coordinator.api.patch(`/recommendations/${id}`, { everyDays: 30 })
  await pressButton(page, "maintenance:acceptPlan.confirm", { date: "" })
  await page
    .getByText(getTranslation("maintenance:acceptPlan.termsChanged"))
    .first()
    .waitFor()
  await app.capture("terms")
})

test("a colleague's quote", async ({ app, page }) => {
  const { vendorUser, job } = await createJob({ stage: "accepted" })
  const params = { jobId: job.id }
  await app.open({ account: vendorUser, route: "QuoteEditor", params })
  await page.getByRole("textbox").last().fill("120")
  await vendorUser.api.post(`/jobs/${job.id}/quote`, {
    lines: buildLines("979.88"),
  })
  await pressButton(page, "vendor:quote.send", { amount: "" })
  await page
    .getByText(getTranslation("vendor:editor.conflict.message"))
    .first()
    .waitFor()
  await app.capture("quote")
  await app.navigate("Tabs")
  await app.navigate("QuoteEditor", params)
  await app.capture("earlier-draft")
})
