import type { Page } from "@playwright/test"
import { addCard, DECLINED_CARD_NUMBER, VALID_CARD_NUMBER } from "../api/cards"
import { NO_GATEWAY_ERROR, scheduleGatewayTimeout } from "../api/gateway"
import { createJob } from "../api/jobs"
import { createRestaurant } from "../api/restaurants"
import { createVendor } from "../api/vendors"
import { expect, test } from "../browser/fixtures"
import {
  chooseOption,
  getButton,
  pressButton,
  pressRow,
  pressTab,
} from "./interactions"
import { getTranslation } from "./getTranslation"

const SEGMENTS = ["toPay", "receipts", "spending"] as const
const PAYMENTS_TAB = { route: "Tabs", params: { screen: "Payments" } } as const
const LIST_REQUESTS = /^GET \/(payable-|receipts|cards|reports\/)/

function pressPay(page: Page, label: "submit" | "retry" = "submit") {
  const name = getTranslation(`payments:pay.${label}`, { amount: "" })
  return pressRow(page, new RegExp(`^${name}`))
}

test("invoices to pay", async ({ app, page }) => {
  await app.open({ role: "approver", ...PAYMENTS_TAB })
  await app.capture("to-pay")

  await pressRow(page, /Northline/)
  await app.capture("pay")

  await chooseOption(page, "0002")
  await pressPay(page)
  await expect(page.getByRole("alert")).toBeVisible()
  await chooseOption(page, "4242")
  await app.capture("pay-declined")

  await app.network.goOffline()
  await app.capture("pay-offline")
})

test("first payment to a vendor with a long name", async ({ app, page }) => {
  const name = "Constantinopoulos & Daughters Commercial Plumbing and Drains"
  const scenario = await createJob({
    stage: "invoice_approved",
    quoteTotal: "12480.50",
    vendor: await createVendor({ namePrefix: name }),
  })
  await app.open({ account: scenario.approver, ...PAYMENTS_TAB })
  await pressRow(page, name)
  await app.capture("pay-no-cards")

  for (const cardNumber of [DECLINED_CARD_NUMBER, VALID_CARD_NUMBER]) {
    await pressButton(page, "payments:card.add")
    await app.enterCard(cardNumber)
    await expect(
      page.getByRole("radio", { name: cardNumber.slice(-4) })
    ).toBeChecked()
  }
  await scheduleGatewayTimeout(scenario, "after_charge")
  await pressPay(page)
  await app.capture("pay-unknown-outcome")

  await pressPay(page, "retry")
  await app.capture("paid")

  await pressButton(page, "payments:pay.viewReceipt")
  await expect(getButton(page, "payments:receipt.share")).toBeVisible()
  await app.capture("receipt-long-name")
})

test("pending payment", async ({ app, page }) => {
  const scenario = await createJob({ stage: "invoice_approved" })
  const { approver: account, job, vendor } = scenario
  await addCard(account)
  await scheduleGatewayTimeout(scenario, "after_charge")
  await app.open({ account, ...PAYMENTS_TAB })
  await pressRow(page, vendor.name)
  await pressPay(page)
  await app.capture("pay-pending")

  await app.open({ account, route: "JobDetail", params: { jobId: job.id } })
  await app.capture("invoice-payment-pending")

  await app.network.holdRequests(/^GET .*\.pdf$/)
  await pressButton(page, "job:invoice.sharePdf")
  await expect(getButton(page, "common:actions.cancel")).toBeVisible()
  await app.capture("invoice-downloading")
})

test("receipts and cards", async ({ app, page }) => {
  await app.open({ role: "approver", ...PAYMENTS_TAB })
  await pressTab(page, "payments:receipts.title")
  await app.capture("receipts")

  await page.getByRole("button", { name: /4242/ }).first().click()
  await app.capture("receipt")

  await app.navigate("Cards")
  await app.capture("cards")

  await pressRow(page, /0002/)
  await app.capture("card-removal")

  await pressButton(page, "common:actions.cancel")
  await pressButton(page, "payments:card.add")
  const cardForm = page.getByTitle("Card form").contentFrame()
  await cardForm.getByRole("button", { name: "Visa 4242" }).click()
  await app.capture("card-form")
})

test("spending", async ({ app, page }) => {
  await app.open({ role: "approver", ...PAYMENTS_TAB })
  await pressTab(page, "payments:spending.title")
  await app.capture("spending")

  await pressRow(page, / – /)
  await app.capture("spending-periods")

  await chooseOption(
    page,
    getTranslation("payments:spending.periods.last12Months")
  )
  await pressButton(page, "common:actions.change")
  await chooseOption(
    page,
    getTranslation("payments:spending.dimensions.equipment")
  )
  await app.capture("spending-by-equipment")

  await pressRow(page, /Left fryer/)
  await app.capture("spending-jobs")
})

test("empty lists", async ({ app, page }) => {
  await app.open({
    account: (await createRestaurant()).approver,
    ...PAYMENTS_TAB,
  })
  for (const segment of SEGMENTS) {
    await pressTab(page, `payments:${segment}.title`)
    await app.capture(`${segment}-empty`)
  }

  await app.navigate("Cards")
  await app.capture("cards-empty")
})

test("loading lists", async ({ app, page }) => {
  await app.network.holdRequests(LIST_REQUESTS)
  await app.open({ role: "approver", ...PAYMENTS_TAB })
  for (const segment of SEGMENTS) {
    await pressTab(page, `payments:${segment}.title`)
    await app.capture(`${segment}-loading`)
  }
})

test("no gateway", async ({ app, page }) => {
  await app.network.failRequests("GET /cards", NO_GATEWAY_ERROR)
  await app.open({ role: "approver", ...PAYMENTS_TAB })
  await pressRow(page, /Northline/)
  await app.capture("pay-no-gateway")

  await pressButton(page, "common:actions.close")
  await app.navigate("Cards")
  await app.capture("cards-no-gateway")
})
