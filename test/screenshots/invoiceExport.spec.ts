import { createJob } from "../api/jobs"
import { createLongInvoices } from "../api/longInvoices"
import { createRestaurant } from "../api/restaurants"
import { shiftJobToLastMonth } from "../api/timeShift"
import { expect, test } from "../browser/fixtures"
import { getButton, pressButton, pressRow, pressTab } from "./interactions"

const ROUTES = ["InvoiceExport", "Accruals"]
const REPORT_REQUESTS = /^GET \/reports\//

test("a month of invoices", async ({ app, page }) => {
  const { approver } = await createLongInvoices()
  await app.open({ account: approver, route: "InvoiceExport" })
  await app.capture("spreadsheet")

  await pressTab(page, "invoiceExport:layouts.xero")
  await app.capture("xero-parts")

  await pressTab(page, "invoiceExport:layouts.quickbooks")
  await app.capture("quickbooks")

  await pressButton(page, "invoiceExport:accounts.title.quickbooks")
  await app.capture("accounts")
})

test("a vendor's export", async ({ app, page }) => {
  const { vendorUser } = await createJob({ stage: "invoice_approved" })
  await app.open({ account: vendorUser, route: "InvoiceExport" })
  await app.capture("vendor-empty")

  await pressRow(page, /–/)
  await app.capture("period")

  await pressButton(page, "payments:spending.periods.thisYear")
  await app.capture("vendor-open-period")

  await app.network.goOffline()
  await app.capture("vendor-offline")
})

test("not yet approved", async ({ app }) => {
  const restaurant = await createRestaurant()
  for (const stage of ["completed", "invoiced", "disputed"] as const) {
    const { job } = await createJob({ stage, restaurant })
    await shiftJobToLastMonth(job.id)
  }
  await app.open({ account: restaurant.approver, route: "Accruals" })
  await app.capture("accruals")
})

test("nothing to accrue", async ({ app }) => {
  const { approver } = await createRestaurant()
  await app.open({ account: approver, route: "Accruals" })
  await app.capture("accruals-empty")
})

test("loading", async ({ app }) => {
  await app.network.holdRequests(REPORT_REQUESTS)
  await app.open({ account: (await createRestaurant()).approver })
  for (const route of ROUTES) {
    await app.navigate(route)
    await app.capture(`${route}-loading`)
  }
})

test("failed", async ({ app, page }) => {
  await app.network.failRequests(REPORT_REQUESTS)
  await app.open({ account: (await createRestaurant()).approver })
  for (const route of ROUTES) {
    await app.navigate(route)
    await expect(getButton(page, "common:actions.retry")).toBeVisible()
    await app.capture(`${route}-failed`)
  }
})
