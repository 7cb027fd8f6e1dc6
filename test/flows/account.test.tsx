import { screen } from "@testing-library/react-native"
import { signIn } from "test/api/accounts"
import { createJob } from "test/api/jobs"
import { createRestaurant } from "test/api/restaurants"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { network } from "test/network"
import { renderApp, renderTab } from "test/renderApp"

function openAccountTab(account) {
  return renderTab(account, "Account")
}

test("a requester has no team or organisation settings", async () => {
  await openAccountTab((await createRestaurant()).requester)

  await screen.findByText("Settings")

  expect(screen.queryByText("Team")).toBeNull()
})

test("a saved profile shows on the Account tab", async () => {
  await openAccountTab((await createRestaurant()).requester)
  await pressText("Leo Alvarez")

  await fillFields({ "Your name": "León Álvarez" })
  await pressText("Save")

  expect(await screen.findByText("León Álvarez")).toBeOnTheScreen()
})

test("leaving an edited form requires confirmation", async () => {
  const { requester } = await createRestaurant()
  const app = await renderApp({ account: requester, route: "Profile" })
  await fillFields({ "Your name": "León Álvarez" })

  app.goBack()

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen()
})

test("a changed password works for the next sign-in", async () => {
  const { requester } = await createRestaurant()
  const password = "lowboy hinge 77"
  await renderApp({ account: requester, route: "Password" })

  await fillFields({
    "Current password": requester.password,
    "New password": password,
  })
  await pressText("Save")
  await screen.findByText("Password changed")

  await expect(signIn({ ...requester, password })).resolves.toBeDefined()
})

test("an approver changes the approval limit", async () => {
  const { approver } = await createRestaurant()
  await renderApp({ account: approver, route: "Organisation" })

  await fillFields({ "Approval limit": "300" })
  await pressText("Save")
  await screen.findByText("Changes saved")

  expect(await approver.api.get("/organisation")).toMatchObject({
    name: "Juniper Kitchen",
    approvalLimit: "300.00",
  })
})

test("choosing Español translates the app", async () => {
  await openAccountTab((await createRestaurant()).requester)

  await pressText("Language")
  await pressText("Español")

  expect(await screen.findByText("Cerrar sesión")).toBeOnTheScreen()
})

test("signing out returns to the welcome screen", async () => {
  await openAccountTab((await createRestaurant()).requester)

  await pressText("Sign out")
  await screen.findByText("Sign out?")
  await pressText("Sign out")

  expect(await screen.findByText("Set up my restaurant")).toBeOnTheScreen()
})

test("signing out warns about an unsent message", async () => {
  const { requester, job } = await createJob()
  const app = await renderApp({
    account: requester,
    route: "JobDetail",
    params: { jobId: job.id, tab: "messages" },
  })
  await fillFields({ Message: "Use the side door." })
  network.goOffline()
  await pressLabel("Send message")
  app.navigate("Tabs", { screen: "Account" })

  await pressText("Sign out")

  expect(
    await screen.findByText("1 request or message hasn't been sent")
  ).toBeOnTheScreen()
})

describe("deleting the account", () => {
  async function deleteAccount(account, password = account.password) {
    await renderApp({ account, route: "AccountDeletion" })
    await fillFields({ "Your password, to confirm": password })
    await pressText("Delete my account")
  }

  test("returns to the welcome screen", async () => {
    await deleteAccount((await createRestaurant()).requester)

    expect(await screen.findByText("Set up my restaurant")).toBeOnTheScreen()
    expect(screen.getByText("Your account was deleted.")).toBeOnTheScreen()
  })

  test("a wrong password shows a field error", async () => {
    await deleteAccount((await createRestaurant()).requester, "wrong")

    expect(
      await screen.findByHintText(/That isn't your password/)
    ).toBeOnTheScreen()
  })

  test("the last owner gets an error that requires another owner", async () => {
    await deleteAccount((await createRestaurant()).approver)

    expect(
      await screen.findByText(/Make someone else an owner/)
    ).toBeOnTheScreen()
  })
})
