import { fireEvent, render, screen } from "@testing-library/react-native"
import { Text } from "react-native"
import ErrorBoundary from "../ErrorBoundary"

afterEach(() => jest.restoreAllMocks())

test("Retry renders the children again after a render error", () => {
  jest.spyOn(console, "error").mockImplementation(() => {})
  let shouldThrow = true
  function Child() {
    if (shouldThrow) throw new Error("Render failed")
    return <Text>Recovered</Text>
  }
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>
  )

  shouldThrow = false
  fireEvent.press(screen.getByRole("button", { name: "Retry" }))

  expect(screen.getByText("Recovered")).toBeOnTheScreen()
})
