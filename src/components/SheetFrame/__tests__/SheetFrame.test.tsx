import { TrueSheet } from "@lodev09/react-native-true-sheet"
import { act, screen, waitFor } from "@testing-library/react-native"
import { Keyboard } from "react-native"
import { ApiError } from "services/api/errors"
import { renderComponent } from "test/renderComponent"
import SheetFrame from "../SheetFrame"

const onClose = jest.fn()
const onDismissed = jest.fn()

function buildSheet(props) {
  return (
    <SheetFrame
      isOpen
      title="Cancel job"
      onClose={onClose}
      onDismissed={onDismissed}
      {...props}
    />
  )
}

function getNativeSheet() {
  return screen.UNSAFE_getByType(TrueSheet)
}

afterEach(() => {
  onClose.mockClear()
  onDismissed.mockClear()
})

test("opening dismisses the keyboard", () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss")

  renderComponent(buildSheet())

  expect(dismissKeyboard).toHaveBeenCalled()
})

test("a native dismissal calls onClose", async () => {
  renderComponent(buildSheet())

  await act(() => getNativeSheet().instance.dismiss())

  expect(onClose).toHaveBeenCalledTimes(1)
})

test("setting isOpen to false calls onDismissed but not onClose", () => {
  renderComponent(buildSheet())

  screen.rerender(buildSheet({ isOpen: false }))

  expect(onDismissed).toHaveBeenCalledTimes(1)
  expect(onClose).not.toHaveBeenCalled()
})

test("unmounting an open sheet dismisses the native one", () => {
  renderComponent(buildSheet({ isBusy: true }))
  const dismiss = jest.spyOn(getNativeSheet().instance, "dismiss")

  screen.unmount()

  expect(dismiss).toHaveBeenCalledTimes(1)
})

test("a closed sheet ignores the dismissal of a recycled native view", () => {
  renderComponent(buildSheet({ isOpen: false }))

  getNativeSheet().props.onDidDismiss()

  expect(onDismissed).not.toHaveBeenCalled()
})

test("a rejected presentation calls onClose", async () => {
  renderComponent(buildSheet({ isOpen: false }))
  jest
    .spyOn(getNativeSheet().instance, "present")
    .mockRejectedValue(new Error("PRESENT_FAILED"))

  screen.rerender(buildSheet())

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1))
})

test("a busy sheet can't be closed", () => {
  renderComponent(buildSheet({ isBusy: true }))

  expect(getNativeSheet().props.dismissible).toBe(false)
  expect(screen.getByRole("button", { name: "Close" })).toBeDisabled()
})

test("an error shows inside the sheet", () => {
  const error = new ApiError(409, { code: "conflict", message: "Too late" })

  renderComponent(buildSheet({ error }))

  expect(screen.getByTestId("sheet")).toHaveTextContent(/Too late/)
})
