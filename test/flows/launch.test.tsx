import { screen } from "@testing-library/react-native"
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
