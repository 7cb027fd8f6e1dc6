import { addHours } from "date-fns/addHours"
import { subMinutes } from "date-fns/subMinutes"
import {
  advanceJob,
  buildSlot,
  createJob,
  type JobScenario,
  type JobStage,
} from "../api/jobs"
import { uploadPhoto } from "../api/photos"
import { createEquipment, createRestaurant } from "../api/restaurants"
import { shiftJobTime } from "../api/timeShift"
import { createVendor } from "../api/vendors"
import { expect, test } from "../browser/fixtures"
import { pressButton, pressRow, pressTab } from "./interactions"
import { getTranslation } from "./getTranslation"

const STAGES: JobStage[] = [
  "submitted",
  "assigned",
  "quoted",
  "quote_approved",
  "scheduled",
  "in_progress",
  "work_finished",
  "completed",
  "invoiced",
  "disputed",
  "invoice_approved",
  "paid",
  "cancelled",
]

const LABOUR_LINE = {
  kind: "labour",
  description: "Replace the drain and trap",
  qty: "3",
  unitPrice: "115.00",
}
const OTHER_LINES = [
  {
    kind: "parts",
    description: "Lever drain assembly",
    qty: "1",
    unitPrice: "392.00",
  },
  { kind: "trip", description: "Trip fee", qty: "1", unitPrice: "50.00" },
]
const QUOTE_LINES = [LABOUR_LINE, ...OTHER_LINES]
const INCREASED_LINES = [
  { ...LABOUR_LINE, qty: "4" },
  ...OTHER_LINES,
  {
    kind: "parts",
    description: "Shut-off valve",
    qty: "1",
    unitPrice: "45.00",
  },
]

async function postAsVendor(
  scenario: JobScenario,
  path: string,
  body: object,
  stage = scenario.stage
): Promise<JobScenario> {
  const job = await scenario.vendorUser.api.post<JobScenario["job"]>(
    `/jobs/${scenario.job.id}/${path}`,
    body
  )
  return { ...scenario, job, stage }
}

function buildTomorrowSlot(utcHour: number): object {
  const start = addHours(new Date(), 24)
  start.setUTCHours(utcHour, 0, 0, 0)
  return buildSlot(start)
}

/** Creates an emergency with photos, equipment and a quote above the rate card. */
async function createQuotedEmergency(): Promise<JobScenario> {
  const restaurant = await createRestaurant({ approvalLimit: "300" })
  const { approver, requester, location } = restaurant
  await approver.api.patch(`/locations/${location.id}`, {
    phone: "+1 212 555 0188",
    accessNotes: "Side door on Howard Street. Ring twice.",
  })
  const equipment = await createEquipment(restaurant, {
    make: "Basin Works",
    model: "PS-24",
    serial: "B18-004471",
  })
  const photos = [await uploadPhoto(requester), await uploadPhoto(requester)]
  const scenario = await createJob({
    restaurant,
    stage: "accepted",
    request: {
      urgency: "emergency",
      equipmentId: equipment.id,
      photoIds: photos.map(({ id }) => id),
      preferredWindows: [buildTomorrowSlot(12)],
    },
  })
  return postAsVendor(scenario, "quote", { lines: QUOTE_LINES }, "quoted")
}

test("every status", async ({ app }) => {
  const restaurant = await createRestaurant()
  const vendor = await createVendor()
  await app.open({ account: restaurant.approver })

  for (const stage of STAGES) {
    const { job } = await createJob({ restaurant, vendor, stage })
    await app.navigate("JobDetail", { jobId: job.id })
    await app.capture(`status-${stage}`)
  }
})

test("quote", async ({ app, page }) => {
  const { job, approver } = await createQuotedEmergency()
  await app.open({
    account: approver,
    route: "JobDetail",
    params: { jobId: job.id },
  })
  await app.capture("quote")
  if (page.viewportSize()?.height === 844) {
    await expect(page.getByText("Trip fee", { exact: true })).toBeInViewport({
      ratio: 1,
    })
  }

  await page.getByText(job.description).last().click()
  await app.capture("request-sheet")
  await pressButton(page, "common:actions.close")

  await pressButton(page, "job:actions.decline")
  await pressButton(page, "job:reasons.decline_quote.submitLabel")
  await app.capture("decline-sheet")
  await pressButton(page, "common:actions.close")

  await pressButton(page, "common:actions.more")
  await app.capture("menu")
  await pressButton(page, "job:menu.change_urgency")
  await expect(page.getByRole("radio").first()).toBeVisible()
  await app.capture("urgency-sheet")
  await pressButton(page, "common:actions.close")

  await page
    .getByLabel(getTranslation("job:timeline.title"), { exact: true })
    .click()
  await app.network.goOffline()
  await app.capture("timeline-offline")
})

test("visit and invoice", async ({ app, page }) => {
  let scenario = await advanceJob(
    await createQuotedEmergency(),
    "quote_approved"
  )
  await postAsVendor(scenario, "appointments", {
    slots: [12, 20, 26].map(buildTomorrowSlot),
  })
  await app.open({
    account: scenario.approver,
    route: "JobDetail",
    params: { jobId: scenario.job.id },
  })
  await app.capture("schedule")

  scenario = await advanceJob(scenario, "in_progress")
  await postAsVendor(scenario, "quote", { lines: INCREASED_LINES })
  await expect(
    page.getByText(getTranslation("job:quote.newTotal"))
  ).toBeVisible()
  await app.capture("change-order")

  scenario = await advanceJob(scenario, "completed")
  const visit = scenario.job.appointments.find(
    ({ stage }) => stage === "finished"
  )
  await shiftJobTime(scenario.job.id, 3)
  await postAsVendor(scenario, `appointments/${visit?.id}/time`, {
    workedPeriod: { start: subMinutes(new Date(), 170), end: new Date() },
  })
  await postAsVendor(scenario, "invoice", { lines: INCREASED_LINES })
  await expect(
    page.getByText(getTranslation("job:invoice.sharePdf"))
  ).toBeVisible()
  await app.capture("flagged-invoice")
  await page
    .getByText(getTranslation("job:invoice.sharePdf"))
    .scrollIntoViewIfNeeded()
  await app.capture("flagged-invoice-lines")

  await pressButton(page, "job:actions.approve", { amount: "" })
  await app.capture("approve-invoice-sheet")
  await pressButton(page, "common:actions.close")

  await pressTab(page, "job:tabs.quote")
  await page
    .getByText(getTranslation("job:quote.withdrawnTitle"))
    .scrollIntoViewIfNeeded()
  await app.capture("quote-history")

  await pressTab(page, "job:tabs.schedule")
  await app.capture("edited-visit")

  await pressButton(page, "common:actions.more")
  await pressButton(page, "job:menu.rate_vendor")
  await page.getByRole("radio").nth(3).click()
  await app.capture("rating-sheet")
})

test("next decision", async ({ app, page }) => {
  const restaurant = await createRestaurant()
  await createJob({ restaurant, stage: "quoted" })
  const { job } = await createJob({ restaurant, stage: "invoiced" })
  await app.open({
    account: restaurant.approver,
    route: "JobDetail",
    params: { jobId: job.id },
  })
  await pressButton(page, "job:actions.approve", { amount: "" })
  await app.capture("next-decision")
})

for (const role of ["vendorUser", "coordinator"] as const) {
  test(`as ${role}`, async ({ app }) => {
    let scenario = await createQuotedEmergency()
    await app.open({
      account: scenario[role],
      route: "JobDetail",
      params: { jobId: scenario.job.id },
    })
    await app.capture(`role-${role}`)

    for (const stage of ["scheduled", "disputed"] as const) {
      scenario = await advanceJob(scenario, stage)
      await app.capture(`role-${role}-${stage}`)
    }
  })
}

test("a job of another organisation", async ({ app, page }) => {
  const { job } = await createJob()
  await app.open({
    role: "approver",
    route: "JobDetail",
    params: { jobId: job.id },
  })
  await expect(
    page.getByText(getTranslation("job:unavailable.title"))
  ).toBeVisible()
  await app.capture("unavailable")
})

test("the sample emergency", async ({ app, page }) => {
  await app.open({ role: "approver" })
  await pressButton(page, "restaurant:home.tasks.approveQuote", { count: 2 })
  await pressRow(page, "Walk-in cooler")
  await app.capture("sample-quote")

  await pressTab(page, "job:tabs.messages")
  await app.capture("sample-chat")
})
