import { createRestaurant } from "../api/restaurants"
import {
  createTechnicianJob,
  createTechnicianVisit,
  sendArrivalEstimate,
} from "../api/technicianVisits"
import { shiftJobTime } from "../api/timeShift"
import { createTechnician, createVendor } from "../api/vendors"
import { test } from "../browser/fixtures"
import { fillFields, getButton, pressButton, pressTab } from "./interactions"

const MINUTES_PER_DAY = 24 * 60

async function createParties() {
  const restaurant = await createRestaurant({ name: "Little Alamo" })
  const vendor = await createVendor()
  const technician = await createTechnician(vendor)
  await technician.api.patch("/me", { phone: "+1 212 555 0177" })
  await restaurant.approver.api.patch(`/locations/${restaurant.location.id}`, {
    accessNotes: "Side door by the bins. Ask for Rosa.",
    phone: "+1 212 555 0188",
  })
  return { restaurant, vendor, technician }
}

test("a technician's day", async ({ app, page }) => {
  const parties = await createParties()
  const { job } = await createTechnicianVisit(parties)
  for (const delayMinutes of [200, MINUTES_PER_DAY, 3 * MINUTES_PER_DAY]) {
    await createTechnicianVisit({ ...parties, delayMinutes })
  }
  await createTechnicianJob(parties)

  await app.open({ account: parties.technician })
  await app.capture("next-visit")
  await app.navigate("JobDetail", { jobId: job.id })
  await app.capture("job-before-estimate")
  await pressButton(page, "today:estimate.send")
  await app.capture("estimate-sheet")
  await pressButton(page, "common:time.minutes", { count: 30 })
  await app.capture("job-on-the-way")
  await pressButton(page, "common:actions.back")
  await app.capture("on-the-way")
  await app.network.goOffline()
  await pressButton(page, "vendor:actions.startVisit")
  await app.capture("on-site-offline")
  await pressButton(page, "vendor:actions.finishVisit")
  await fillFields(page, { "vendor:finish.note": "Replaced the drain." })
  await pressButton(page, "vendor:finish.send")
  await app.capture("report-saved")
})

test("a technician who is late", async ({ app, page }) => {
  const parties = await createParties()
  const missed = await createTechnicianVisit(parties)
  await shiftJobTime(missed.job.id, 26)
  const emergency = await createTechnicianVisit({
    ...parties,
    request: { urgency: "emergency" },
  })
  await sendArrivalEstimate(emergency, 15)
  await shiftJobTime(emergency.job.id, 1)
  const { job } = await createTechnicianJob({ ...parties, stage: "invoiced" })

  await app.open({ account: parties.technician })
  await app.capture("late")
  await pressTab(page, "navigation:VendorJobs")
  await app.capture("jobs")
  await pressTab(page, "navigation:Account")
  await app.capture("account")
  await app.navigate("JobDetail", { jobId: job.id })
  await app.capture("job-done")
})

test("a technician without visits", async ({ app, page }) => {
  const account = await createTechnician(await createVendor())

  await app.network.holdRequests("GET /visits")
  await app.open({ account })
  await app.capture("loading")
  await app.network.restoreRequests()
  await app.network.failRequests("GET /visits")
  await app.open({ account })
  await getButton(page, "common:actions.retry").waitFor()
  await app.capture("failed")
  await app.network.restoreRequests()
  await pressButton(page, "common:actions.retry")
  await app.capture("empty")
})
