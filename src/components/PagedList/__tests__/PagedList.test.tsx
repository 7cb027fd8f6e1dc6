import { render, screen } from "@testing-library/react-native"
import { Text } from "react-native"
import PagedList from "../PagedList"

// FlashList updates its state on a timer, outside act().
jest.useFakeTimers()

function buildList(items) {
  return (
    <PagedList
      query={{ data: items, error: null, isPaused: false, refetch: jest.fn() }}
      items={items}
      renderItem={({ item }) => <Text>{String(item)}</Text>}
      header={<Text>Header</Text>}
      footer={<Text>Footer</Text>}
      empty={<Text>Empty</Text>}
    />
  )
}

test.each([
  ["rows arrive", undefined, ["Row"]],
  ["the first row is added", [], ["Row"]],
  ["the last row is removed", ["Row"], []],
  ["another query starts loading", ["Row"], undefined],
])("the header stays mounted when %s", (_change, items, nextItems) => {
  render(buildList(items))
  const header = screen.getByText("Header")

  screen.rerender(buildList(nextItems))

  expect(screen.getByText("Header") === header).toBe(true)
})

test("the footer stays mounted when the first row is added", () => {
  render(buildList([]))
  const footer = screen.getByText("Footer")

  screen.rerender(buildList(["Row"]))

  expect(screen.getByText("Footer") === footer).toBe(true)
})

test("a loading list has no footer", () => {
  render(buildList(undefined))

  expect(screen.queryByText("Footer")).toBeNull()
})
