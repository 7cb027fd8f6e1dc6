import { screen } from "@testing-library/react-native"
import { createCredentials, signIn } from "test/api/accounts"
import { createRestaurant } from "test/api/restaurants"
import { listEmails } from "test/api/server"
import { createFakeDevice } from "test/fakeDevice"
import { fillFields, pressText, waitUntilRemoved } from "test/interactions"
import { renderApp, renderTab } from "test/renderApp"

let owner

beforeAll(async () => {
  owner = (await createRestaurant()).approver
})

async function createInviteLink() {
  const { email } = createCredentials()
  await owner.api.post("/invites", { email, role: "requester" })
  const [{ body }] = await listEmails(email)
  return { email, link: /http\S+/.exec(body)[0] }
}

describe("an invite's e-mailed link", () => {
  test("fills in the form", async () => {
    const { email, link } = await createInviteLink()
    const app = await renderApp()

    app.device.receiveLink(link)

    expect(await screen.findByDisplayValue(email)).toBeOnTheScreen()
  })

  test("that launches a signed-in app opens after signing out", async () => {
    const { email, link } = await createInviteLink()
    const device = createFakeDevice()
    device.links.getInitialUrl.mockResolvedValue(link)
    await renderApp({ account: await signIn(owner), device })

    await pressText("Sign out and join")

    expect(await screen.findByDisplayValue(email)).toBeOnTheScreen()
  })

  test("that the user declines keeps the session", async () => {
    const { link } = await createInviteLink()
    const app = await renderApp({ account: owner })
    app.device.receiveLink(link)

    await pressText("Not now")
    await waitUntilRemoved("Sign out and join")

    expect(await app.device.tokenStorage.readTokens()).not.toBeNull()
  })
})

test("Account opens the configured privacy policy", async () => {
  const app = await renderTab(owner, "Account")

  await pressText("Privacy policy")

  expect(app.device.links.openUrl).toHaveBeenCalledWith(
    "https://pilotlight.example/privacy"
  )
})

test("a new account's form opens the configured terms", async () => {
  const app = await renderApp({ route: "JoinByInvite" })

  await pressText("Terms of service")

  expect(app.device.links.openUrl).toHaveBeenCalledWith(
    "https://pilotlight.example/terms"
  )
})

test("switching the language during sign-up keeps the typed text", async () => {
  await renderApp({ route: "SignUp" })
  await fillFields({ "Restaurant name": "Ember & Rye" })

  await pressText("Español")
  await screen.findByText("Continuar")

  expect(screen.getByDisplayValue("Ember & Rye")).toBeOnTheScreen()
})
