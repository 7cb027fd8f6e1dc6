import { act, fireEvent, render, screen } from "@testing-library/react-native"
import Button from "../Button"

jest.unmock("hooks/usePressDelay")

beforeEach(() => {
  jest.useFakeTimers()
})

afterEach(() => {
  jest.useRealTimers()
})

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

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

test("a button is shown as busy until its onPress settles", async () => {
  const onPress = () => new Promise((resolve) => setTimeout(resolve, 500))
  render(<Button label="Retry" onPress={onPress} />)

  fireEvent.press(screen.getByRole("button"))

  await advanceTime(100)
  expect(screen.getByRole("button")).toBeBusy()
  await advanceTime(500)
  expect(screen.getByRole("button")).toBeEnabled()
})

describe("an irreversible button", () => {
  function buildButton(label, onPress = jest.fn()) {
    return <Button key={label} isIrreversible label={label} onPress={onPress} />
  }

  test("is disabled for a second after it appears", async () => {
    render(buildButton("Pay"))

    await advanceTime(900)
    expect(screen.getByRole("button")).toBeDisabled()
    await advanceTime(100)
    expect(screen.getByRole("button")).toBeEnabled()
  })

  test("is disabled when the pressed button above it is removed", async () => {
    render(<>{[buildButton("First"), buildButton("Second")]}</>)
    await advanceTime(1000)
    fireEvent.press(screen.getByLabelText("First"))
    await advanceTime(5000)

    screen.rerender(<>{[buildButton("Second")]}</>)

    expect(screen.getByLabelText("Second")).toBeDisabled()
  })

  test("cancels a touch that started before its amount changed", async () => {
    const onPress = jest.fn()
    const touch = {
      persist() {},
      nativeEvent: {},
      currentTarget: { measure() {} },
    }
    render(<Button isIrreversible label="Approve $544.38" onPress={onPress} />)
    await advanceTime(1000)
    act(() => screen.getByRole("button").props.onResponderGrant(touch))

    screen.rerender(
      <Button isIrreversible label="Approve $5,443.75" onPress={onPress} />
    )
    act(() => screen.getByRole("button").props.onResponderRelease(touch))

    expect(onPress).not.toHaveBeenCalled()
  })
})
