import { TrueSheetOverlay } from "@lodev09/react-native-true-sheet"
import { act, fireEvent, screen, within } from "@testing-library/react-native"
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

test("a toast is in the layer in front of the sheets", () => {
  renderComponent(<ToastHost />)

  act(() => showToast({ message: "Saved" }))

  const overlay = screen.UNSAFE_getByType(TrueSheetOverlay)
  expect(within(overlay).getByText("Saved")).toBeOnTheScreen()
})
