import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { createCredentials, signIn, signInAsRole } from "test/api/accounts"
import { getCategory } from "test/api/categories"
import { createRestaurant, signUp } from "test/api/restaurants"
import { listEmails } from "test/api/server"
import { createVendor } from "test/api/vendors"
import { fillFields, pressText, waitUntilRemoved } from "test/interactions"
import { renderApp, renderTab } from "test/renderApp"

const UNREACHABLE_TITLE = "We can't reach you by e-mail yet"

async function enterEmailedCode(recipient) {
  const code = await waitFor(async () => {
    const [{ body }] = await listEmails(recipient)
    return body.match(/\b[A-Z\d]{5}-[A-Z\d]{5}\b/)[0]
  })
  await fillFields({ Code: code })
  await pressText("Confirm")
  await screen.findByText("The address is confirmed.")
}

async function requestChange({ password }) {
  const { email } = createCredentials()
  await fillFields({ "New e-mail": email, "Current password": password })
  await pressText("Send the code")
  return email
}

async function selectAsCoordinator({ email }) {
  const account = await signInAsRole("coordinator")
  await renderApp({ account, route: "UnverifiedUsers" })
  fireEvent.changeText(
    await screen.findByPlaceholderText("Name, e-mail or restaurant"),
    email
  )
  await pressText(email)
}

test("Home asks for the sign-up code until it is entered", async () => {
  const account = await signUp()
  await renderApp({ account })
  await screen.findByText(UNREACHABLE_TITLE)

  await pressText("Enter the code")
  await enterEmailedCode(account.email)

  await waitUntilRemoved("Confirm your e-mail")
  expect(screen.queryByText(UNREACHABLE_TITLE)).toBeNull()
})

test("a new owner's held emergency asks for the code, and then goes out", async () => {
  const [account] = await Promise.all([signUp(), createVendor()])
  const locations = await account.api.get("/locations")
  const job = await account.api.post("/jobs", {
    locationId: locations.results[0].id,
    categoryId: (await getCategory()).id,
    description: "The floor drain is backing up into the kitchen.",
    urgency: "emergency",
  })
  await renderApp({ account, route: "JobDetail", params: { jobId: job.id } })
  await screen.findByText("Confirm your e-mail and we'll send it to a vendor")

  await pressText("Enter the code")
  await enterEmailedCode(account.email)

  expect(
    await screen.findByText("We're sending it to a vendor")
  ).toBeOnTheScreen()
})

test("a mistyped address is replaced from the code form", async () => {
  const account = await signUp()
  await renderApp({ account, route: "EmailAddress" })

  await pressText("Use another address")
  const email = await requestChange(account)
  await enterEmailedCode(email)

  expect((await signIn({ ...account, email })).user.isEmailVerified).toBe(true)
})

test("a pending change of address can be cancelled", async () => {
  const { approver } = await createRestaurant()
  await renderTab(approver, "Account")
  await pressText("Change e-mail")
  await requestChange(approver)

  await pressText("Keep my current address")

  expect(await screen.findByText("Change e-mail")).toBeOnTheScreen()
})

test("a coordinator verifies an address", async () => {
  const account = await signUp()
  await selectAsCoordinator(account)

  await pressText("Confirm or correct the address")
  await pressText("Confirm")

  await screen.findByText("The address is confirmed.")
  expect((await signIn(account)).user.isEmailVerified).toBe(true)
})

test("a coordinator releases an address", async () => {
  const account = await signUp()
  await selectAsCoordinator(account)

  await pressText("Release the address")
  await pressText("Release")

  await waitUntilRemoved("Release this address?")
  expect(await account.api.get("/me")).toMatchObject({ email: "" })
})
