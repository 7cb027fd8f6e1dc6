import { fireEvent, render, screen } from "@testing-library/react-native"
import Button from "../Button"

test("two taps in one frame call onPress once", () => {
  const onPress = jest.fn()
  render(<Button label="Pay" onPress={onPress} />)

  fireEvent.press(screen.getByRole("button", { name: "Pay" }))
  fireEvent.press(screen.getByRole("button", { name: "Pay" }))

  expect(onPress).toHaveBeenCalledTimes(1)
})

test("a loading button ignores taps", () => {
  const onPress = jest.fn()
  render(<Button label="Pay" onPress={onPress} isLoading />)

  fireEvent.press(screen.getByRole("button", { name: "Pay", busy: true }))

  expect(onPress).not.toHaveBeenCalled()
})
