import { addDays } from "date-fns/addDays"
import { advanceJob, buildLines, buildSlot, createJob } from "../api/jobs"
import { createVendor } from "../api/vendors"
import { expect, test } from "../browser/fixtures"
import { fillFields, pressButton } from "./interactions"
import { getTranslation } from "./getTranslation"

const TABS = { Inbox: "inbox", Schedule: "schedule", VendorJobs: "jobs" }

test("tabs", async ({ app, page }) => {
  await app.open({ role: "vendor" })
  await app.capture("inbox")
  await page.getByText(getTranslation("vendor:inbox.ownSteps")).hover()
  await page.mouse.wheel(0, 2000)
  await app.capture("inbox-end")
  await app.navigate("Tabs", { screen: "Schedule" })
  await app.capture("schedule")
  await app.navigate("Tabs", { screen: "VendorJobs" })
  await app.capture("jobs")
  await page
    .getByRole("tab", { name: getTranslation("vendor:jobs.paid.label") })
    .click()
  await app.capture("jobs-paid")
  await app.navigate("VendorRates")
  await app.capture("rates")
  await app.navigate("Tabs", { screen: "Inbox" })
  await page.mouse.wheel(0, -2000)
  await app.network.goOffline()
  await app.capture("inbox-offline")
})

test("empty tabs", async ({ app }) => {
  await app.open({ account: (await createVendor()).vendorUser })
  for (const [screen, name] of Object.entries(TABS)) {
    await app.navigate("Tabs", { screen })
    await app.capture(`${name}-empty`)
  }
  await app.network.stubRequests("GET /rate-cards", {
    results: [],
    next: null,
  })
  await app.navigate("VendorRates")
  await app.capture("rates-empty")
})

test("new emergency", async ({ app, page }) => {
  const { vendorUser, job } = await createJob({
    stage: "assigned",
    request: { urgency: "emergency" },
  })
  await app.open({ account: vendorUser })
  await pressButton(page, "vendor:actions.accept")
  await app.capture("call-out")
  await pressButton(page, "common:actions.close")
  await app.navigate("JobDetail", { jobId: job.id })
  await app.capture("job-new")
  await pressButton(page, "vendor:actions.reject")
  await app.capture("reject")
})

test("quote editor", async ({ app, page }) => {
  const { vendorUser, coordinator, location, job } = await createJob({
    stage: "accepted",
    categorySlug: "walk-in-cooler-repair",
  })
  await coordinator.api.patch(`/locations/${location.id}`, {
    taxRate: "0.08875",
  })
  await app.open({
    account: vendorUser,
    route: "QuoteEditor",
    params: { jobId: job.id },
  })
  await fillFields(page, {
    "vendor:editor.kinds.labour.description": "Replace evaporator fan motor",
    "vendor:editor.kinds.labour.qty": "3",
  })
  await pressButton(page, "vendor:editor.kinds.parts.chip")
  await page
    .getByRole("button", {
      name: getTranslation("vendor:quote.send", { amount: "" }),
    })
    .click()
  await app.capture("quote-invalid")
  await fillFields(page, {
    "vendor:editor.kinds.parts.description": "Fan motor and blade",
    "vendor:editor.price": "392",
  })
  await page.getByText("Replace evaporator fan motor").click()
  await expect(
    page.getByText(getTranslation("vendor:editor.invalidLine"))
  ).toBeHidden()
  await app.capture("quote")
  await app.navigate("Tabs")
  await app.navigate("QuoteEditor", { jobId: job.id })
  await page.getByRole("textbox").last().fill("125")
  await app.capture("quote-draft")
})

test("offering times", async ({ app, page }) => {
  const scheduledScenario = await createJob({ stage: "scheduled" })
  const preferredWindows = [0, 1].map((days) =>
    buildSlot(addDays(scheduledScenario.job.visitStart, days))
  )
  const { job } = await createJob({
    stage: "quote_approved",
    vendor: scheduledScenario,
    restaurant: scheduledScenario,
    request: { preferredWindows },
  })
  await app.open({
    account: scheduledScenario.vendorUser,
    route: "OfferSlots",
    params: { jobId: job.id },
  })
  await app.capture("slots")
  await pressButton(page, "vendor:slots.custom")
  await app.capture("slots-custom")
  await pressButton(page, "vendor:period.endTime")
  await app.capture("slots-time")
  await pressButton(page, "common:actions.done")
  await app.navigate("JobDetail", { jobId: scheduledScenario.job.id })
  await pressButton(page, "vendor:actions.startVisit")
  await app.capture("start-early")
})

test("an emergency's times and a declined price", async ({ app, page }) => {
  const scenario = await createJob({
    stage: "quote_approved",
    request: { urgency: "emergency" },
  })
  const { vendorUser, approver } = scenario
  const params = { jobId: scenario.job.id }
  await app.open({ account: vendorUser, route: "OfferSlots", params })
  await app.capture("slots-emergency")

  const { quotes } = await vendorUser.api.post(`/jobs/${params.jobId}/quote`, {
    lines: buildLines("540.00"),
  })
  await approver.api.post(`/jobs/${params.jobId}/quote/decision`, {
    quoteId: quotes[0].id,
    decision: "decline",
    reason: "The price is too high",
  })
  await advanceJob(scenario, "completed")
  await app.navigate("InvoiceEditor", params)
  await page.getByLabel(getTranslation("vendor:editor.price")).fill("540")
  await page
    .getByText(getTranslation("vendor:invoice.auditTitle"))
    .scrollIntoViewIfNeeded()
  await app.capture("invoice-declined-price")
})

test("on site", async ({ app, page }) => {
  const { vendorUser, job } = await createJob({
    stage: "in_progress",
    categorySlug: "grease-trap-cleaning",
  })
  await app.open({
    account: vendorUser,
    route: "JobDetail",
    params: { jobId: job.id },
  })
  await app.capture("job-on-site")
  await pressButton(page, "vendor:actions.writeChangeOrder")
  await fillFields(page, { "vendor:editor.price": "740" })
  await app.capture("change-order")
  await app.navigate("FinishVisit", { jobId: job.id })
  await app.capture("finish")
  await fillFields(page, {
    "vendor:finish.note":
      "Pumped and scraped the trap. The outlet baffle is cracked.",
  })
  await app.chooseFiles(
    page.getByText(getTranslation("maintenance:certificates.attachPdf")),
    {
      name: "manifest-0412.pdf",
      mimeType: "application/pdf",
      buffer: Buffer.from("%PDF-1.4"),
    }
  )
  await page.getByText("manifest-0412.pdf").scrollIntoViewIfNeeded()
  await app.capture("finish-filled")
})

test("disputed invoice", async ({ app, page }) => {
  const { vendorUser, job } = await createJob({
    stage: "disputed",
    invoiceTotal: "640.00",
  })
  await app.open({
    account: vendorUser,
    route: "JobDetail",
    params: { jobId: job.id },
  })
  await pressButton(page, "common:actions.more")
  await app.capture("job-menu")
  await pressButton(page, "vendor:actions.correctTime")
  await expect(
    page.getByText(getTranslation("vendor:visitTime.noticeTitle"))
  ).toBeVisible()
  await app.capture("visit-time")
  await app.navigate("InvoiceEditor", { jobId: job.id })
  await app.capture("invoice")
})
