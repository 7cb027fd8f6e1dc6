import { createVendor } from "../api/vendors"
import { expect, test } from "../browser/fixtures"
import { getButton, pressButton, pressTab } from "./interactions"

const INVOICES_TAB = { route: "Tabs", params: { screen: "Invoices" } }

test("invoices tab", async ({ app, page }) => {
  await app.open({ role: "vendor", ...INVOICES_TAB })
  await app.capture("owed")
  await pressTab(page, "receivables:toSend.title")
  await app.capture("to-send")
  await pressTab(page, "receivables:paid.title")
  await app.capture("paid")
  await pressTab(page, "receivables:owed.title")
  await pressButton(page, "receivables:owed.received")
  await app.capture("received")
  await pressButton(page, "receivables:received.neverArrived")
  await expect(
    getButton(page, "receivables:received.neverArrived")
  ).toBeHidden()
  await app.capture("never-arrived")
})

test("new vendor", async ({ app, page }) => {
  const { vendorUser } = await createVendor()
  await app.open({ account: vendorUser, ...INVOICES_TAB })
  await app.capture("owed-empty")
  await pressButton(page, "receivables:missingAddress.action")
  await app.capture("business-details")
})
