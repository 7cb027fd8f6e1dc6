import { expect, test } from "../browser/fixtures"

test("the account switcher signs in inside the frame", async ({ page }) => {
  const { PREVIEW_URL, TEST_API_URL } = process.env
  await page.goto(`${PREVIEW_URL}?dev=false&apiUrl=${TEST_API_URL}`)

  await page.getByRole("button", { name: "coordinator" }).click()

  const phone = page.getByTitle("Pilotlight", { exact: true }).contentFrame()
  await expect(phone.getByRole("tab", { name: /Queue/ })).toBeVisible()
})
