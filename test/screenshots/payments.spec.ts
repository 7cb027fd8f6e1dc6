import type { Locator, Page } from "@playwright/test"
import { DECLINED_CARD_NUMBER, VALID_CARD_NUMBER } from "../api/cards"
import { NO_GATEWAY_ERROR, scheduleGatewayTimeout } from "../api/gateway"
import { createJob } from "../api/jobs"
import { createRestaurant } from "../api/restaurants"
import { createVendor } from "../api/vendors"
import { expect, test } from "../browser/fixtures"
import { translate } from "./translate"

const SEGMENTS = ["toPay", "receipts", "spending"] as const
const PAYMENTS_TAB = { route: "Tabs", params: { screen: "Payments" } } as const
const LIST_REQUESTS = /^GET \/(payable-invoices|receipts|cards|reports\/)/

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name }).last()
}

function showSegment(page: Page, segment: (typeof SEGMENTS)[number]) {
  const name = translate(`payments:${segment}.title`)
  return page.getByRole("tab", { name }).click()
}

function pressPay(page: Page, label: "submit" | "retry" = "submit") {
  const name = translate(`payments:pay.${label}`, { amount: "" })
  return getButton(page, new RegExp(`^${name}`)).click()
}

function chooseOption(page: Page, name: string) {
  return page.getByRole("radio", { name }).click()
}

test("invoices to pay", async ({ app, page }) => {
  await app.open({ role: "approver", ...PAYMENTS_TAB })
  await app.capture("to-pay")

  await getButton(page, /Northline/).click()
  await app.capture("pay")

  await chooseOption(page, "0002")
  await pressPay(page)
  await expect(page.getByText("Card declined")).toBeVisible()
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
    vendor: await createVendor({ name }),
  })
  await app.open({ account: scenario.approver, ...PAYMENTS_TAB })
  await getButton(page, name).click()
  await app.capture("pay-no-cards")

  for (const cardNumber of [DECLINED_CARD_NUMBER, VALID_CARD_NUMBER]) {
    await getButton(page, translate("payments:card.add")).click()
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

  await getButton(page, translate("payments:pay.viewReceipt")).click()
  await expect(
    getButton(page, translate("payments:receipt.share"))
  ).toBeVisible()
  await app.capture("receipt-long-name")
})

test("receipts and cards", async ({ app, page }) => {
  await app.open({ role: "approver", ...PAYMENTS_TAB })
  await showSegment(page, "receipts")
  await app.capture("receipts")

  await page.getByRole("button", { name: /4242/ }).first().click()
  await app.capture("receipt")

  await app.navigate("Cards")
  await app.capture("cards")

  await getButton(page, /0002/).click()
  await app.capture("card-removal")

  await getButton(page, translate("common:actions.cancel")).click()
  await getButton(page, translate("payments:card.add")).click()
  await app.capture("card-form")
})

test("spending", async ({ app, page }) => {
  await app.open({ role: "approver", ...PAYMENTS_TAB })
  await showSegment(page, "spending")
  await app.capture("spending")

  await getButton(page, / – /).click()
  await app.capture("spending-periods")

  await chooseOption(page, translate("payments:spending.periods.last12Months"))
  await getButton(page, translate("common:actions.change")).click()
  await chooseOption(page, translate("payments:spending.dimensions.equipment"))
  await app.capture("spending-by-equipment")

  await getButton(page, /Left fryer/).click()
  await app.capture("spending-jobs")
})

test("empty lists", async ({ app, page }) => {
  await app.open({
    account: (await createRestaurant()).approver,
    ...PAYMENTS_TAB,
  })
  for (const segment of SEGMENTS) {
    await showSegment(page, segment)
    await app.capture(`${segment}-empty`)
  }

  await app.navigate("Cards")
  await app.capture("cards-empty")
})

test("loading lists", async ({ app, page }) => {
  await app.network.holdRequests(LIST_REQUESTS)
  await app.open({ role: "approver", ...PAYMENTS_TAB })
  for (const segment of SEGMENTS) {
    await showSegment(page, segment)
    await app.capture(`${segment}-loading`)
  }
})

test("failed and offline lists", async ({ app, page }) => {
  await app.network.failRequests(LIST_REQUESTS)
  await app.open({ role: "approver", ...PAYMENTS_TAB })
  await expect(getButton(page, translate("common:actions.retry"))).toBeVisible()
  await app.capture("to-pay-failed")

  await app.network.goOffline()
  await showSegment(page, "spending")
  await app.capture("spending-offline")
})

test("no gateway", async ({ app, page }) => {
  await app.network.failRequests("GET /cards", NO_GATEWAY_ERROR)
  await app.open({ role: "approver", ...PAYMENTS_TAB })
  await getButton(page, /Northline/).click()
  await app.capture("pay-no-gateway")

  await getButton(page, translate("common:actions.done")).click()
  await app.navigate("Cards")
  await app.capture("cards-no-gateway")
})
