import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { pressText } from "test/interactions"
import { renderComponent } from "test/renderComponent"
import CategorySheet from "../CategorySheet"

jest.mock("services/api/categories", () => {
  const data = [
    {
      id: "drain",
      name: "Blocked drain",
      group: "plumbing",
      groupName: "Plumbing",
    },
    {
      id: "sink",
      name: "Sink repair",
      group: "plumbing",
      groupName: "Plumbing",
    },
    { id: "boiler", name: "Boiler repair", group: "hvac", groupName: "HVAC" },
  ].map((category) => ({ ...category, keywords: [category.name] }))
  return { useCategories: () => ({ data }), useCategory: () => undefined }
})

function renderSheet(selectedIds, props = {}) {
  const onChange = jest.fn()
  renderComponent(
    <CategorySheet
      isOpen
      isMultiple
      title="Services"
      selectedIds={selectedIds}
      onChange={onChange}
      onClose={jest.fn()}
      {...props}
    />
  )
  return onChange
}

test("a group's row selects its remaining categories", async () => {
  const onChange = renderSheet(["boiler", "sink"])

  await pressText("All of Plumbing")

  expect(onChange).toHaveBeenCalledWith(["boiler", "drain", "sink"])
})

test("a fully selected group's row clears only that group", async () => {
  const onChange = renderSheet(["boiler", "drain", "sink"])

  await pressText("All of Plumbing")

  expect(onChange).toHaveBeenCalledWith(["boiler"])
})

test("a search for a group's name lists the whole group", async () => {
  renderSheet([])

  fireEvent.changeText(screen.getByRole("searchbox"), "plumb")

  await waitFor(() =>
    expect(screen.queryAllByText("All of HVAC").length).toBe(0)
  )
  expect(screen.getByText("All of Plumbing")).toBeOnTheScreen()
})

test("the category that matches suggestionText is listed first", async () => {
  renderSheet([], { isMultiple: false, suggestionText: "Basement boiler" })

  const [firstOption] = await screen.findAllByRole("radio")
  expect(firstOption).toHaveTextContent(/Boiler repair/)
})
