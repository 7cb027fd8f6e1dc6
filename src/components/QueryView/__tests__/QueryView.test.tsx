import { fireEvent, render, screen } from "@testing-library/react-native"
import { Text } from "react-native"
import { TimeoutError } from "services/api/errors"
import QueryView from "../QueryView"

function renderQuery(fields) {
  const query = {
    data: undefined,
    error: null,
    isPaused: false,
    refetch: jest.fn(),
    ...fields,
  }
  render(<QueryView query={query}>{(data) => <Text>{data}</Text>}</QueryView>)
  return query
}

test("a query without data shows a skeleton", () => {
  renderQuery({})

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen()
})

test("a failed query shows its error message", () => {
  renderQuery({ error: new TimeoutError() })

  expect(screen.getByText(/took too long/)).toBeOnTheScreen()
})

test("Retry refetches a failed query", () => {
  const query = renderQuery({ error: new TimeoutError() })

  fireEvent.press(screen.getByRole("button", { name: "Retry" }))

  expect(query.refetch).toHaveBeenCalledTimes(1)
})

test("cached data stays when a refetch fails", () => {
  renderQuery({ data: "Walk-in cooler", error: new TimeoutError() })

  expect(screen.getByText("Walk-in cooler")).toBeOnTheScreen()
})
