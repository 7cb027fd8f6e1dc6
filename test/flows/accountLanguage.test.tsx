import { screen, waitFor } from "@testing-library/react-native"
import { signIn } from "../api/accounts"
import { createRestaurant } from "../api/restaurants"
import { pressText } from "../interactions"
import { network } from "../network"
import { renderTab } from "../renderApp"

async function fetchLanguage({ api }) {
  return (await api.get("/me")).language
}

async function pickSpanish() {
  await pressText("Language")
  await pressText("Español")
  await screen.findByText("Cerrar sesión")
}

test("a Spanish account stays Spanish on an English phone", async () => {
  const { requester } = await createRestaurant()
  await requester.api.patch("/me", { language: "es" })
  const account = await signIn(requester)
  await requester.api.patch("/me", { name: "Synced Name" })

  await renderTab(account, "Account")

  await screen.findByText("Synced Name")
  expect(screen.getByText("Cerrar sesión")).toBeOnTheScreen()
  expect(await fetchLanguage(requester)).toBe("es")
})

test("an English account stays English after a colleague picks Spanish", async () => {
  const { approver, requester } = await createRestaurant()
  await renderTab(requester, "Account")
  await pickSpanish()
  screen.unmount()
  await approver.api.patch("/me", { name: "Synced Name" })

  await renderTab(approver, "Account")

  await screen.findByText("Synced Name")
  expect(screen.getByText("Sign out")).toBeOnTheScreen()
  expect(await fetchLanguage(approver)).toBe("en")
})

test("a language that is picked offline reaches the account on reconnect", async () => {
  const { requester } = await createRestaurant()
  await renderTab(requester, "Account")
  network.goOffline()
  await pickSpanish()

  network.goOnline()

  await waitFor(async () => expect(await fetchLanguage(requester)).toBe("es"))
})
