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
  ]
  return { useCategories: () => ({ data }), useCategory: () => undefined }
})

function renderSheet(selectedIds) {
  const onChange = jest.fn()
  renderComponent(
    <CategorySheet
      isOpen
      isMultiple
      title="Services"
      selectedIds={selectedIds}
      onChange={onChange}
      onClose={jest.fn()}
    />
  )
  return onChange
}

test("a group's row selects the rest of its services", async () => {
  const onChange = renderSheet(["boiler", "sink"])

  await pressText("All of Plumbing")

  expect(onChange).toHaveBeenCalledWith(["boiler", "drain", "sink"])
})

test("a fully selected group's row clears only that group", async () => {
  const onChange = renderSheet(["boiler", "drain", "sink"])

  await pressText("All of Plumbing")

  expect(onChange).toHaveBeenCalledWith(["boiler"])
})
