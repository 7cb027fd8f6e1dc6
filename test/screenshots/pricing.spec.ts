import { applyVendorAction } from "../api/diagnoses"
import { advanceJob, createJob } from "../api/jobs"
import { createLocation } from "../api/restaurants"
import { shiftJobTime } from "../api/timeShift"
import { test } from "../browser/fixtures"
import { getTranslation } from "./getTranslation"
import { fillFields, getButton, pressButton, pressRow } from "./interactions"

const MAX_AMOUNT = "999999999.99"
const LINES = [
  {
    kind: "labour",
    description: "Replace the trap",
    qty: "2",
    unitPrice: "95",
  },
  { kind: "parts", description: "Drain assembly", qty: "1", unitPrice: "310" },
  { kind: "other", description: "Discount", qty: "1", unitPrice: "-25" },
]
const PDF_FILE = {
  name: "NR-2208.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.from("%PDF-1.4\n%%EOF"),
}

/** Creates the invoice NR-2207, with a discount and untaxed labour. */
async function createInvoice() {
  const scenario = await createJob({ stage: "completed" })
  await scenario.coordinator.api.patch(`/locations/${scenario.location.id}`, {
    taxRate: "0.08875",
    isLabourTaxed: false,
  })
  const invoice = { lines: LINES, invoiceNumber: "NR-2207" }
  const invoiced = await applyVendorAction(scenario, "invoice", invoice)
  return { ...invoiced, stage: "invoiced" as const }
}

test("an invoice's number, discount and PDF", async ({ app, page }) => {
  const first = await createInvoice()
  const { job, vendorUser } = await createJob({
    stage: "completed",
    restaurant: first,
    vendor: first,
  })
  await app.open({
    account: vendorUser,
    route: "InvoiceEditor",
    params: { jobId: job.id },
  })
  await app.capture("suggested-number")
  await pressButton(page, "vendor:editor.kinds.discount.chip")
  await fillFields(page, { "pricing:discount.amount": "600" })
  await app.capture("discount-too-large")
  await fillFields(page, {
    "pricing:discount.amount": "50",
    "pricing:editor.number": "NR-2207",
  })
  await app.chooseFiles(getButton(page, "pricing:editor.attachPdf"), PDF_FILE)
  await page.getByText(PDF_FILE.name).scrollIntoViewIfNeeded()
  await app.capture("pdf")
  await pressButton(page, "vendor:invoice.send", { amount: "" })
  await app.capture("number-taken")
})

test("an overdue invoice", async ({ app, page }) => {
  const { job, approver } = await advanceJob(
    await createInvoice(),
    "invoice_approved"
  )
  await shiftJobTime(job.id, 34 * 24)
  await app.open({
    account: approver,
    route: "JobDetail",
    params: { jobId: job.id },
  })
  await getButton(page, "job:invoice.sharePdf").scrollIntoViewIfNeeded()
  await app.capture("overdue")
})

test("an invoice of the maximum amount", async ({ app }) => {
  const { job, approver } = await createJob({
    stage: "invoiced",
    quoteTotal: MAX_AMOUNT,
  })
  await app.open({
    account: approver,
    route: "JobDetail",
    params: { jobId: job.id },
  })
  await app.capture("maximum")
})

test("a receipt of the maximum amount", async ({ app, page }) => {
  const { job, approver } = await createJob({
    stage: "paid",
    quoteTotal: MAX_AMOUNT,
  })
  await app.open({
    account: approver,
    route: "Receipt",
    params: { invoiceId: job.invoices[0]?.id },
  })
  await app.capture("receipt")
  await page
    .getByText(getTranslation("pricing:invoice.dueOn"), { exact: true })
    .scrollIntoViewIfNeeded()
  await app.capture("receipt-dates")
})

test("a location's tax on labour", async ({ app, page }) => {
  const { coordinator, location } = await createInvoice()
  await app.open({
    account: coordinator,
    route: "OrganisationDetail",
    params: { orgId: location.orgId },
  })
  await pressRow(page, new RegExp(`^${location.name}`))
  await pressButton(page, "coordinator:tax.title")
  await app.capture("tax")
})

test("several locations' tax on labour", async ({ app, page }) => {
  const scenario = await createInvoice()
  await createLocation(scenario, "Astoria")
  await app.open({
    account: scenario.coordinator,
    route: "TaxRates",
    params: { orgId: scenario.location.orgId },
  })
  await page.getByText(getTranslation("coordinator:tax.selectAll")).click()
  await pressButton(page, "coordinator:tax.setFor", { count: 2 })
  await app.capture("bulk-tax")
})
