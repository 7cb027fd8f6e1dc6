import type { Schemas } from "services/api/types"
import { getCategory } from "../api/categories"
import { createServiceArea } from "../api/emergencies"
import { advanceJob, createJob } from "../api/jobs"
import { createRestaurant } from "../api/restaurants"
import { shiftJobTime } from "../api/timeShift"
import { test } from "../browser/fixtures"
import { getTranslation } from "./getTranslation"
import { chooseOption, pressButton } from "./interactions"

const request = { urgency: "emergency" } as const

test("the emergency limit", async ({ app, page }) => {
  const { restaurant } = await createServiceArea(1)
  await app.open({ account: restaurant.approver, route: "EmergencyLimit" })
  await app.capture("limit-off")
  await pressButton(page, "account:emergencyLimit.suggestion", { amount: "" })
  await app.capture("limit-suggested")
})

test("an area without a vendor", async ({ app, page }) => {
  const restaurant = await createRestaurant()
  const { job } = await createJob({ restaurant, request })
  const categoryId = (await getCategory()).id
  // The sample data's fallback vendor serves every postcode.
  await app.network.stubRequests(
    `GET /locations/${job.locationId}/coverage/${categoryId}`,
    { isServed: false }
  )
  await app.network.stubRequests(`GET /jobs/${job.id}/dispatch-outlook`, {
    outcome: "no_local_vendor",
  })
  await app.open({ account: restaurant.requester })
  await app.capture("unserved-home")
  await app.navigate("JobDetail", { jobId: job.id })
  await app.capture("unserved-job")
  await app.navigate("RequestService", { categoryId })
  await chooseOption(page, getTranslation("jobStatus:urgency.emergency"))
  await page
    .getByText(getTranslation("request:coverage.message"))
    .scrollIntoViewIfNeeded()
  await app.capture("unserved-form")
})

test("an emergency's steps", async ({ app, page }) => {
  const scenario = await createJob({ request })
  const { job, approver, requester, vendorUser } = scenario
  const waitForText = (key: string) =>
    page.getByText(getTranslation(key), { exact: true }).last().waitFor()
  await approver.api.patch("/organisation", { emergencyApprovalLimit: "300" })
  await app.open({
    account: requester,
    route: "JobDetail",
    params: { jobId: job.id },
  })
  await app.capture("queued")

  await advanceJob(scenario, "assigned")
  await shiftJobTime(job.id, 0.25)
  await waitForText("job:overview.unanswered")
  await app.capture("unanswered")

  const path = `/jobs/${job.id}/call-out`
  const { results } =
    await vendorUser.api.get<Schemas["CallOutOptionPage"]>(path)
  await vendorUser.api.post(path, { arrivalWindow: results[0]?.arrivalWindow })
  await waitForText("jobStatus:steps.start_visit.other.detail")
  await app.capture("booked")
})

test("asking for another vendor", async ({ app, page }) => {
  const { job, requester } = await createJob({ stage: "assigned", request })
  await shiftJobTime(job.id, 0.25)
  await app.open({ account: requester })
  await app.capture("assigned-home")
  await app.navigate("JobDetail", { jobId: job.id })
  await pressButton(page, "job:menu.request_reassignment")
  await app.capture("reassignment")
})
