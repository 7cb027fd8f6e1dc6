import { expect } from "@playwright/test"
import { test } from "../browser/fixtures"

test("the page behind a link", async ({ app, page }) => {
  await page.goto(`${process.env.TEST_API_URL}/open/invite#code=7KQ2M-XH9TB`)
  await expect(page.locator("#app-link")).toHaveAttribute(
    "href",
    "pilotlight://invite?code=7KQ2M-XH9TB"
  )
  await app.capture("link-page")
})

test("an invite while signed in", async ({ app }) => {
  await app.open({ role: "approver" })
  await app.openLink("pilotlight://invite?code=7KQ2M-XH9TB")
  await app.capture("invite-while-signed-in")
})
