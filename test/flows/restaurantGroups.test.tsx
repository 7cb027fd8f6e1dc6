import { screen } from "@testing-library/react-native"
import { signInAsRole } from "test/api/accounts"
import { createJob } from "test/api/jobs"
import {
  createLocation,
  createRestaurant,
  type Restaurant,
} from "test/api/restaurants"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { renderApp } from "test/renderApp"

let restaurant: Restaurant

beforeEach(async () => {
  restaurant = await createRestaurant()
})

test("an owner previews and imports locations", async () => {
  const { device } = await renderApp({
    account: restaurant.approver,
    route: "Locations",
  })
  device.files.pickDocument.mockResolvedValue(
    device.createFile(
      "stores.csv",
      "text/csv",
      "Store,Address,City,State,Zip\nAllston,1 Elm St,Boston,MA,2134"
    )
  )
  await pressText("Import")
  await pressText("Choose a file")
  await screen.findByText(/Boston 02134\sEastern Time/)

  await pressText("Import 1 location")
  await pressText("Done")

  expect(await screen.findByText("1 Elm St, Boston")).toBeOnTheScreen()
})

describe("the tax rate of several locations", () => {
  async function enterTaxRate() {
    await createLocation(restaurant, "Astoria")
    await renderApp({
      account: await signInAsRole("coordinator"),
      route: "OrganisationDetail",
      params: { orgId: restaurant.location.orgId },
    })
    await pressText("Set tax")
    await pressText("Select all")
    await pressText("Set tax for 2 locations")
    await fillFields({ "Tax rate": "8.875" })
  }

  test("is saved for each selected one", async () => {
    await enterTaxRate()

    await pressText("Save tax rate")

    expect(await screen.findAllByText(/^8\.875% · New York/)).toHaveLength(2)
  })

  test("shows a rate that was set meanwhile instead of replacing it", async () => {
    await enterTaxRate()
    const { api } = await signInAsRole("coordinator")
    await api.patch(`/locations/${restaurant.location.id}`, { taxRate: "0.07" })

    await pressText("Save tax rate")

    expect(await screen.findByText("Never set · 7%")).toBeOnTheScreen()
  })
})

describe("the overview", () => {
  async function openOverview() {
    await createLocation(restaurant, "Astoria")
    await renderApp({ account: restaurant.approver })
    await pressText("Compare 2 locations")
    await screen.findByLabelText("Astoria, Emergencies: 0")
  }

  test("is offered below the approvals", async () => {
    await createLocation(restaurant, "Astoria")
    await createJob({ restaurant, stage: "quoted" })
    await renderApp({ account: restaurant.approver })
    await screen.findByText("Waiting for you")
    await screen.findByText("Compare 2 locations")

    const [firstText] = screen.getAllByText(/^(Waiting for you$|Compare)/)

    expect(firstText).toHaveTextContent("Waiting for you")
  })

  test("is not offered with a single location", async () => {
    await renderApp({ account: restaurant.approver })
    await screen.findByText("Downtown")

    expect(screen.queryByText(/^Compare/)).toBeNull()
  })

  test("is not offered to staff", async () => {
    await createLocation(restaurant, "Astoria")
    await renderApp({ account: restaurant.requester })
    await pressText("All locations")
    await screen.findByText("Astoria")

    expect(
      screen.queryByText(/^Compare/, { includeHiddenElements: true })
    ).toBeNull()
  })

  test("counts an emergency that is requested while it is open", async () => {
    await openOverview()

    await createJob({ restaurant, request: { urgency: "emergency" } })

    expect(
      await screen.findByLabelText("Downtown, Emergencies: 1")
    ).toBeOnTheScreen()
  })

  test.each([
    ["Emergencies: 1", "submitted"],
    ["Open jobs: 1", "submitted"],
    ["Spent: $500", "invoice_approved"],
  ] as const)("%s opens its jobs", async (label, stage) => {
    const request = { urgency: "emergency" } as const
    const { job } = await createJob({ restaurant, stage, request })
    await openOverview()

    await pressLabel(`Downtown, ${label}`)

    expect(
      await screen.findByText(new RegExp(`#${job.jobNumber}`))
    ).toBeOnTheScreen()
  })

  test("overdue inspections open the inspection record", async () => {
    await openOverview()

    await pressLabel("Astoria, Overdue inspections: 0")

    expect(await screen.findByText(/^Backflow/)).toBeOnTheScreen()
  })
})
