import { screen, waitFor } from "@testing-library/react-native"
import { createRestaurant } from "test/api/restaurants"
import { network } from "test/network"
import { renderApp } from "test/renderApp"

test("a signed-in user stays signed in after an offline restart", async () => {
  const { approver } = await createRestaurant()
  const app = await renderApp({ account: approver })

  network.goOffline()
  await app.restart()

  expect(await screen.findByText("Payments")).toBeOnTheScreen()
})

test("an expired access token is refreshed", async () => {
  const { approver } = await createRestaurant()

  await renderApp({ account: { ...approver, accessToken: "expired" } })

  expect(await screen.findByText("No jobs yet")).toBeOnTheScreen()
})

test("a rejected token refresh returns to sign-in", async () => {
  const { approver, requester } = await createRestaurant()
  await approver.api.delete(`/members/${requester.user.id}`)

  await renderApp({ account: requester })

  expect(await screen.findByText("Welcome back")).toBeOnTheScreen()
  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen()
})

test("a member who is removed while the app is open is signed out", async () => {
  const { approver, requester } = await createRestaurant()
  const app = await renderApp({ account: requester })
  await screen.findByText("No jobs yet")

  await approver.api.delete(`/members/${requester.user.id}`)

  await waitFor(async () =>
    expect(await app.device.tokenStorage.readTokens()).toBeNull()
  )
})
