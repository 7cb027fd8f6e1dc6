import type { Page } from "@playwright/test"
import { addCard, DECLINED_CARD_NUMBER } from "../api/cards"
import { NO_GATEWAY_ERROR, scheduleGatewayTimeout } from "../api/gateway"
import { createInvoices, reviseInvoice } from "../api/invoiceBatches"
import { createJob } from "../api/jobs"
import { createRestaurant } from "../api/restaurants"
import { shiftJobTime } from "../api/timeShift"
import { createVendor } from "../api/vendors"
import { expect, test } from "../browser/fixtures"
import {
  chooseOption,
  fillFields,
  getButton,
  pressButton,
} from "./interactions"

const PAYMENTS_TAB = { route: "Tabs", params: { screen: "Payments" } } as const
const TOTAL = { amount: "$1,776.82" }

async function createVendorInvoices(stage: "invoiced" | "invoice_approved") {
  const restaurant = await createRestaurant()
  const scenarios = await createInvoices({
    stage,
    restaurant,
    vendor: await createVendor({ namePrefix: "Northline" }),
    totals: ["1101.82", "412.00", "263.00"],
  })
  return { restaurant, account: restaurant.approver, scenarios }
}

function pressPay(page: Page) {
  return pressButton(page, "payments:pay.submit", TOTAL)
}

async function openVendorSheet(page: Page) {
  await pressPay(page)
  await expect(page.getByRole("checkbox")).toHaveCount(3)
}

test("approving invoices together", async ({ app, page }) => {
  const { restaurant, account, scenarios } =
    await createVendorInvoices("invoiced")
  await createJob({ stage: "invoiced", restaurant, invoiceTotal: "600.00" })
  await app.open({ account, route: "InvoiceApproval" })
  await app.capture("to-approve")

  await pressButton(page, "invoiceBatch:approval.open", {
    ...TOTAL,
    invoiceCount: 3,
  })
  await app.capture("approval-confirmation")

  await app.network.failRequests(
    `POST /jobs/${scenarios[1]!.job.id}/invoice/decision`,
    { status: 409, code: "wrong_status", message: "Already approved." }
  )
  await pressButton(page, "invoiceBatch:approval.confirm", TOTAL)
  await expect(getButton(page, "common:actions.done")).toBeVisible()
  await app.capture("approval-results")

  await reviseInvoice(scenarios[1]!, "400.00")
  await pressButton(page, "common:actions.done")
  await expect(page.getByRole("checkbox")).not.toBeChecked()
  await app.capture("to-approve-revised")

  const amount = "$400.00"
  await app.network.holdRequests(/^POST .*\/invoice\/decision$/)
  await page.getByRole("checkbox").click()
  await pressButton(page, "invoiceBatch:approval.open", {
    amount,
    invoiceCount: 1,
  })
  await pressButton(page, "invoiceBatch:approval.confirm", { amount })
  await app.capture("approval-progress")
})

test("nothing to approve", async ({ app }) => {
  const { approver: account } = await createRestaurant()
  await app.open({ account, route: "InvoiceApproval" })
  await app.capture("to-approve-empty")
})

test("paying a vendor by card", async ({ app, page }) => {
  const { restaurant, account, scenarios } =
    await createVendorInvoices("invoice_approved")
  await shiftJobTime(scenarios[0]!.job.id, 34 * 24)
  await createJob({ stage: "invoice_approved", restaurant })
  await addCard(account, DECLINED_CARD_NUMBER)
  await addCard(account)
  await app.open({ account, ...PAYMENTS_TAB })
  await app.capture("to-pay")

  await openVendorSheet(page)
  await app.capture("vendor-card")

  await pressPay(page)
  await expect(getButton(page, "invoiceBatch:card.changeMethod")).toBeVisible()
  await app.capture("vendor-declined")

  await pressButton(page, "invoiceBatch:card.changeMethod")
  await chooseOption(page, "4242")
  await scheduleGatewayTimeout(scenarios[1]!, "after_charge")
  await pressPay(page)
  const retryButton = getButton(page, "invoiceBatch:results.retry", {
    amount: "$675.00",
  })
  await expect(retryButton).toBeVisible()
  await app.capture("vendor-unknown-outcome")

  await retryButton.click()
  await expect(getButton(page, "common:actions.done")).toBeVisible()
  await app.capture("vendor-paid")
})

test("one check for a vendor", async ({ app, page }) => {
  const { restaurant, account, scenarios } =
    await createVendorInvoices("invoice_approved")
  const { coordinator, vendor } = scenarios[0]!
  await coordinator.api.patch(`/vendors/${vendor.id}`, {
    paymentInstructions: "Mail a check to PO Box 120, Brooklyn, NY 11222.",
  })
  await createJob({ stage: "invoiced", restaurant })
  await app.network.failRequests("GET /cards", NO_GATEWAY_ERROR)
  await app.open({ account, ...PAYMENTS_TAB })
  await openVendorSheet(page)
  await fillFields(page, { "paymentNotices:form.reference": "Check 4512" })
  await app.capture("vendor-check")

  await pressButton(page, "paymentNotices:form.submit", TOTAL)
  await pressButton(page, "common:actions.done")
  await app.capture("sent")
})
