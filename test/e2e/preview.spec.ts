import { signUp } from "../api/restaurants"
import { expect, test } from "../browser/fixtures"

test.beforeEach(async ({ page }) => {
  const { PREVIEW_URL, TEST_API_URL } = process.env
  await page.goto(`${PREVIEW_URL}?dev=false&apiUrl=${TEST_API_URL}`)
})

test("the account switcher signs in inside the frame", async ({ page }) => {
  await page.getByRole("button", { name: "coordinator" }).click()

  const phone = page.getByTitle("Pilotlight", { exact: true }).contentFrame()
  await expect(phone.getByRole("tab", { name: /Queue/ })).toBeVisible()
})

test("the panel lists a recipient's e-mails", async ({ page }) => {
  const { email } = await signUp()

  await page.getByText("Sent e-mails").click()
  await page.getByLabel("Recipient").fill(email)

  await expect(page.getByRole("article")).toContainText("Confirm your e-mail")
})
