import { act, screen } from "@testing-library/react-native"
import { showToast } from "services/toast/toast"
import { signUp } from "test/api/restaurants"
import { pressLabel } from "test/interactions"
import { renderApp } from "test/renderApp"

async function leaveScreenWithToast(toast) {
  await renderApp({ account: await signUp(), route: "Profile" })
  await screen.findByLabelText("Back")
  act(() => showToast(toast))
  await pressLabel("Back")
}

test("an error toast does not follow the user to the next screen", async () => {
  await leaveScreenWithToast({ message: "Not saved", tone: "error" })

  expect(screen.queryByText("Not saved")).toBeNull()
})

test("a success toast stays when its form closes", async () => {
  await leaveScreenWithToast({ message: "Saved", tone: "success" })

  expect(screen.getByText("Saved")).toBeOnTheScreen()
})
