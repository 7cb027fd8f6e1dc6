import { createCoordinator } from "../api/accounts"
import { createJob } from "../api/jobs"
import { createRestaurant } from "../api/restaurants"
import { runScheduler } from "../api/server"
import { shiftJobTime } from "../api/timeShift"
import { createVendor } from "../api/vendors"
import { test } from "../browser/fixtures"
import { getTranslation } from "./getTranslation"
import { chooseOption, pressButton } from "./interactions"

test("holds, filters and rules", async ({ app, page }) => {
  const [restaurant, vendor, colleague] = await Promise.all([
    createRestaurant({ name: "Harbor Noodle" }),
    createVendor(),
    createCoordinator(),
  ])
  const parties = { restaurant, vendor }
  const dispatched = await createJob({
    ...parties,
    request: { urgency: "emergency" },
  })
  await shiftJobTime(dispatched.job.id, 1)
  await createJob({
    ...parties,
    categorySlug: "walk-in-cooler-repair",
    request: {
      urgency: "emergency",
      description: "Up to 50°F and the alarm keeps going.",
    },
  })
  const claimed = await createJob(parties)
  await colleague.api.post(`/jobs/${claimed.job.id}/claim`)
  await createJob({ ...parties, request: { urgency: "flexible" } })
  await colleague.api.put("/dispatch-rules/flexible", { delayMinutes: 240 })
  await runScheduler()

  await app.open({ role: "coordinator" })
  await app.capture("holds")
  await pressButton(page, "dispatch:filters.anyClaimant")
  await app.capture("claimant-filter")
  await chooseOption(page, getTranslation("dispatch:filters.own"))
  await app.capture("filtered")
  await app.navigate("DispatchRules")
  await app.capture("rules")
  await pressButton(page, "jobStatus:urgency.emergency")
  await app.capture("rule-delay")
  await colleague.api.put("/dispatch-rules/flexible", { delayMinutes: null })
})

test("claim, follow-up and notes", async ({ app, page }) => {
  const { job, coordinator, approver } = await createJob()
  const { orgId } = approver.user
  await coordinator.api.post("/coordinator-notes", {
    orgId,
    text: "Maya answers texts but not calls during service. Never send anyone between 6 and 9 PM.",
  })
  await coordinator.api.post("/coordinator-notes", {
    jobId: job.id,
    text: "The landlord may cover this. Waiting to hear.",
  })

  await app.open({
    role: "coordinator",
    route: "AssignVendor",
    params: { jobId: job.id },
  })
  await pressButton(page, "dispatch:claim.take")
  await app.capture("claimed")
  await pressButton(page, "dispatch:followUp.title")
  await page.getByRole("dialog").getByRole("radio").first().click()
  await app.capture("follow-up")
  await pressButton(page, "dispatch:followUp.submit")
  await page
    .getByText(getTranslation("dispatch:followUp.hint"))
    .waitFor({ state: "hidden" })
  await app.navigate("JobDetail", { jobId: job.id })
  await app.capture("job")
  await pressButton(page, "dispatch:notes.title")
  await app.capture("notes")
  await app.navigate("OrganisationDetail", { orgId })
  await app.capture("restaurant")
})

test("vendor without notes", async ({ app, page }) => {
  const { vendor } = await createVendor()
  await app.open({
    role: "coordinator",
    route: "VendorDetail",
    params: { vendorId: vendor.id },
  })
  await app.capture("vendor")
  await pressButton(page, "dispatch:notes.title")
  await app.capture("notes-empty")
  await pressButton(page, "dispatch:notes.add")
  await app.capture("new-note")
})

test("follow-up on a chosen day", async ({ app, page }) => {
  const { job } = await createJob({ stage: "accepted" })
  await app.open({
    role: "coordinator",
    route: "JobDetail",
    params: { jobId: job.id },
  })
  await pressButton(page, "dispatch:followUp.title")
  await pressButton(page, "dispatch:followUp.pickDay")
  await app.capture("follow-up-calendar")
})
