import { fireEvent, screen } from "@testing-library/react-native"
import { renderComponent } from "test/renderComponent"
import PickerSheet from "../PickerSheet"

const CITIES = [
  "Austin",
  "Bogotá",
  "Boston",
  "Chicago",
  "Denver",
  "Lima",
  "Miami",
  "Quito",
  "Seattle",
]

function renderPicker(props) {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() }
  const options = CITIES.map((city) => ({ value: city, label: city }))
  renderComponent(
    <PickerSheet
      isOpen
      title="City"
      options={options}
      {...handlers}
      {...props}
    />
  )
  return handlers
}

test("search ignores case and accents", async () => {
  renderPicker()

  fireEvent.changeText(await screen.findByLabelText("Search"), "BOGOTA")

  expect(screen.getByRole("radio")).toHaveTextContent("Bogotá")
})

test("a single choice closes the sheet", async () => {
  const { onSelect, onClose } = renderPicker()

  fireEvent.press(await screen.findByRole("radio", { name: "Boston" }))

  expect(onSelect).toHaveBeenCalledWith("Boston")
  expect(onClose).toHaveBeenCalled()
})

test("a multiple choice keeps the sheet open", async () => {
  const { onClose } = renderPicker({ values: ["Austin"] })

  fireEvent.press(await screen.findByRole("checkbox", { name: "Boston" }))

  expect(onClose).not.toHaveBeenCalled()
})

describe("when the option count changes while the sheet is open", () => {
  function buildPicker(optionCount) {
    const options = CITIES.slice(0, optionCount).map((city) => ({
      value: city,
      label: city,
    }))
    return (
      <PickerSheet
        isOpen
        title="City"
        options={options}
        onSelect={jest.fn()}
        onClose={jest.fn()}
      />
    )
  }

  test.each([
    [8, 9],
    [9, 8],
  ])("from %i to %i, the rows stay mounted", async (firstCount, nextCount) => {
    renderComponent(buildPicker(firstCount))
    const row = await screen.findByRole("radio", { name: "Boston" })

    screen.rerender(buildPicker(nextCount))

    expect((await screen.findByRole("radio", { name: "Boston" })) === row).toBe(
      true
    )
  })

  test("a list that becomes long can be searched", async () => {
    renderComponent(buildPicker(8))
    screen.rerender(buildPicker(9))

    fireEvent.changeText(await screen.findByLabelText("Search"), "sea")

    expect(screen.getByRole("radio")).toHaveTextContent("Seattle")
  })
})
