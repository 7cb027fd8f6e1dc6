import { screen, waitFor } from "@testing-library/react-native"
import { createRestaurant } from "test/api/restaurants"
import { pressText } from "test/interactions"
import { network } from "test/network"
import { renderTab } from "test/renderApp"

async function renderRegisteredApp() {
  const { approver } = await createRestaurant()
  const app = await renderTab(approver, "Account")
  await waitFor(() => expect(network.countRequests("PUT /me/device")).toBe(1))
  return app
}

test("a refreshed token is registered", async () => {
  const app = await renderRegisteredApp()

  app.device.refreshPushToken("refreshed")

  await waitFor(() => expect(network.countRequests("PUT /me/device")).toBe(2))
})

test("an offline sign-out unregisters the token after a restart", async () => {
  const app = await renderRegisteredApp()
  network.goOffline()
  await pressText("Sign out")
  await pressText("Sign out")
  await screen.findByText("Sign in")

  await app.restart()
  network.goOnline()

  await waitFor(() =>
    expect(network.countRequests("POST /auth/device-removal")).toBe(1)
  )
})
