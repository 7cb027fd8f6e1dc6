import { fireEvent, screen } from "@testing-library/react-native"
import { signInAsRole } from "test/api/accounts"
import { createJob } from "test/api/jobs"
import { createLocation, createRestaurant } from "test/api/restaurants"
import { fillFields, pressText, waitUntilRemoved } from "test/interactions"
import { renderApp } from "test/renderApp"
import { fetchJob, openJobRoute } from "test/vendorSteps"

async function setTax({ location }, { isLabourTaxed }) {
  const { api } = await signInAsRole("coordinator")
  await api.patch(`/locations/${location.id}`, {
    taxRate: "0.1",
    isLabourTaxed,
  })
}

async function openRestaurant({ location }) {
  await renderApp({
    account: await signInAsRole("coordinator"),
    route: "OrganisationDetail",
    params: { orgId: location.orgId },
  })
}

test("a coordinator turns off a location's tax on labour", async () => {
  const restaurant = await createRestaurant()
  await setTax(restaurant, { isLabourTaxed: true })
  await openRestaurant(restaurant)

  await pressText("Downtown")
  await pressText("Sales tax")
  fireEvent(await screen.findByLabelText("Tax labor"), "valueChange", false)
  await pressText("Save tax rate")

  await waitUntilRemoved("Save tax rate")
  const { approver, location } = restaurant
  expect(await approver.api.get(`/locations/${location.id}`)).toMatchObject({
    isLabourTaxed: false,
  })
})

describe("the tax of several locations", () => {
  async function enterRateForMixedLocations() {
    const restaurant = await createRestaurant()
    await setTax(restaurant, { isLabourTaxed: false })
    await createLocation(restaurant, "Astoria")
    await openRestaurant(restaurant)
    await pressText("Set tax")
    await pressText("Select all")
    await pressText("Set tax for 2 locations")
    await fillFields({ "Tax rate": "7" })
  }

  test("keeps each one's labour setting by default", async () => {
    await enterRateForMixedLocations()

    await pressText("Save tax rate")

    expect(
      await screen.findAllByText(/^7% \(labor not taxed\) · New York/)
    ).toHaveLength(1)
  })

  test("can exempt labour at all of them", async () => {
    await enterRateForMixedLocations()

    await pressText("Labor not taxed")
    await pressText("Save tax rate")

    expect(
      await screen.findAllByText(/^7% \(labor not taxed\) · New York/)
    ).toHaveLength(2)
  })
})

test("the editor's total with a discount and untaxed labour is the server's", async () => {
  const scenario = await createJob({ stage: "accepted" })
  await setTax(scenario, { isLabourTaxed: false })
  await openJobRoute(scenario, "QuoteEditor")
  await screen.findByText("Tax 10% (labor not taxed)")

  await pressText("Add discount")
  await fillFields({ "Amount to take off": "20" })
  await pressText("Send quote · $133.00")

  await screen.findAllByText("Quote sent")
  expect((await fetchJob(scenario)).amount).toBe("133.00")
})
