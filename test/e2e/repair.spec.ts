import { randomBytes } from "node:crypto"
import path from "node:path"
import type { Locator, Page } from "@playwright/test"
import {
  type Account,
  createCoordinator,
  createCredentials,
} from "../api/accounts"
import { VALID_CARD_NUMBER } from "../api/cards"
import { createVendor } from "../api/vendors"
import { expect, test } from "../browser/fixtures"

// 3200 x 2400 px.
const LARGE_PHOTO_PATH = path.join(__dirname, "../fixtures/largePhoto.jpg")

/** Returns the last match, since an open sheet follows its screen in the page. */
function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name }).last()
}

function getField(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true })
}

async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole("heading", { name, level: 1 })).toBeVisible()
}

async function signIn(page: Page, { email, password }: Account): Promise<void> {
  await getButton(page, "Sign in").click()
  await getField(page, "E-mail").fill(email)
  await getField(page, "Password").fill(password)
  await getButton(page, "Sign in").click()
}

function measureImage(page: Page, imageUrl: string): Promise<number[]> {
  return page.evaluate(async (url) => {
    const image = new Image()
    image.src = url
    await image.decode()
    return [image.naturalWidth, image.naturalHeight]
  }, imageUrl)
}

test("a repair with two photos goes from sign-up to payment", async ({
  app: ownerApp,
  page: owner,
  openPhone,
}) => {
  test.slow()
  // The coordinator's queue also holds the jobs of other tests.
  const organisationName = `Juniper ${randomBytes(3).toString("hex")}`
  const { vendor, vendorUser } = await createVendor({
    categorySlug: "ice-machine-repair",
  })
  const coordinator = await openPhone()
  const technician = await openPhone()
  await ownerApp.open()

  await test.step("the owner signs up", async () => {
    const { email, password } = createCredentials()
    await getButton(owner, "Set up my restaurant").click()
    await getField(owner, "Restaurant name").fill(organisationName)
    await getButton(owner, "Continue").click()
    await getField(owner, "Location name").fill("Downtown")
    await getField(owner, "Street address").fill("12 Mercer Street")
    await getField(owner, "City").fill("New York")
    await getField(owner, "ZIP or postal code").fill("10013")
    await getButton(owner, "Continue").click()
    await getField(owner, "Approval limit").fill("300")
    await getButton(owner, "Continue").click()
    await getField(owner, "Your name").fill("Maya Chen")
    await getField(owner, "E-mail").fill(email)
    await getField(owner, "Password").fill(password)
    await getButton(owner, "Create account").click()

    await expectHeading(owner, "No jobs yet")
  })

  await test.step("the owner describes the fault, with two photos", async () => {
    await getButton(owner, "Request service").click()
    await owner.getByRole("searchbox").fill("ice machine")
    await getButton(owner, "Ice machine repair").click()
    await getField(owner, "Description").fill("No ice since this morning.")
    await getButton(owner, "Add a photo").click()
    await ownerApp.chooseFiles(getButton(owner, "Choose from library"), [
      LARGE_PHOTO_PATH,
      LARGE_PHOTO_PATH,
    ])

    await expect(owner.getByText("2 of 6 photos")).toBeVisible()
  })

  await test.step("the owner asks for a time", async () => {
    // A day of next month has all of its windows, whenever the test runs.
    await getButton(owner, "Add a time").click()
    await getButton(owner, "Next month").click()
    await getButton(owner, / 15, \d{4}/).click()
    await owner.getByRole("radio", { name: "3 – 6 PM" }).click()
    await getButton(owner, "Add this time").click()

    await expect(owner.getByRole("dialog")).toBeHidden()
  })

  await test.step("the request is sent with photos of 1600 px", async () => {
    const [response] = await Promise.all([
      owner.waitForResponse(`${process.env.TEST_API_URL}/jobs`),
      getButton(owner, "Send request").click(),
    ])
    const { photoUrls }: { photoUrls: string[] } = await response.json()

    await expectHeading(owner, "Finding a vendor")
    expect(
      await Promise.all(photoUrls.map((url) => measureImage(owner, url)))
    ).toEqual([
      [1600, 1200],
      [1600, 1200],
    ])
  })

  await test.step("the coordinator assigns the vendor", async () => {
    await signIn(coordinator, await createCoordinator())
    await getButton(coordinator, organisationName).click()
    await coordinator.getByRole("radio", { name: vendor.name }).click()
    await getButton(coordinator, `Assign ${vendor.name}`).click()

    await expectHeading(owner, "Sent to a vendor")
  })

  await test.step("the technician accepts and quotes", async () => {
    await signIn(technician, vendorUser)
    await getButton(technician, "Accept job").click()
    await getButton(technician, "Send a quote").click()
    await getButton(technician, "Write quote").click()
    await getField(technician, "Work").fill("Replace the inlet valve")
    await getButton(technician, "Add line: Parts").click()
    await getField(technician, "Part").fill("Water inlet valve")
    await getField(technician, "Price each").fill("280")
    // One hour at $100, the $50 trip fee and the part.
    await getButton(technician, "Send quote · $430.00").click()

    await expectHeading(owner, "Quote ready")
  })

  await test.step("the owner approves the quote", async () => {
    await getButton(owner, "Approve $430.00").click()

    await expectHeading(technician, "Offer visit times")
  })

  await test.step("they book the time that the owner asked for", async () => {
    await getButton(technician, "Offer times").click()
    await getButton(technician, "Offer this time").click()
    await owner.getByRole("radio", { name: "You asked" }).click()
    await getButton(owner, "Confirm visit").click()

    await expectHeading(technician, "Visit booked")
  })

  await test.step("the technician visits, and the owner confirms", async () => {
    await getButton(technician, "Start visit").click()
    await getButton(technician, "Start now").click()
    await getButton(technician, "Finish visit").click()
    await getField(technician, "Work notes").fill("Replaced the inlet valve.")
    await getButton(technician, "Send visit report").click()
    await getButton(owner, "Yes, it's done").click()

    await expectHeading(technician, "Send the invoice")
  })

  await test.step("the technician invoices, and the owner approves", async () => {
    await getButton(technician, "Write invoice").click()
    await getButton(technician, "Send invoice · $430.00").click()
    await getButton(owner, "Approve $430.00").click()

    await expectHeading(owner, "Ready to pay")
  })

  await test.step("the owner adds a card and pays", async () => {
    await getButton(owner, "Pay $430.00").click()
    await getButton(owner, "Add a card").click()
    await ownerApp.enterCard(VALID_CARD_NUMBER)
    await expect(owner.getByRole("radio", { name: "4242" })).toBeChecked()
    await getButton(owner, "Pay $430.00").click()

    await expectHeading(owner, "$430.00 paid")
    await expectHeading(technician, "Paid")
  })

  await test.step("the owner reads the receipt", async () => {
    await getButton(owner, "View receipt").click()

    await expect(owner.getByText(`Paid to ${vendor.name}`)).toBeVisible()
  })
})
