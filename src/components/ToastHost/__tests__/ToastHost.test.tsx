import { act, fireEvent, screen } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"
import { showToast } from "services/toast/toast"
import { renderComponent } from "test/renderComponent"
import ToastHost from "../ToastHost"

test("a toast is announced to screen readers", () => {
  renderComponent(<ToastHost />)

  act(() => showToast({ message: "Saved" }))

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Saved"
  )
})

test("a toast's action runs and dismisses the toast", () => {
  const onPress = jest.fn()
  renderComponent(<ToastHost />)
  act(() =>
    showToast({ message: "Removed", action: { label: "Undo", onPress } })
  )

  fireEvent.press(screen.getByRole("button", { name: "Undo" }))

  expect(onPress).toHaveBeenCalledTimes(1)
  expect(screen.queryByText("Removed")).not.toBeOnTheScreen()
})
