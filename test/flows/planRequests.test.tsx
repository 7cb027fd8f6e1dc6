import { screen, userEvent, within } from "@testing-library/react-native"
import { getCategory } from "test/api/categories"
import { createHoodVendor, requestPlan } from "test/api/maintenance"
import { createRestaurant } from "test/api/restaurants"
import { chooseFromSheet, openAsCoordinator } from "test/coordinatorSteps"
import { pressLabel, pressText, waitUntilRemoved } from "test/interactions"
import { submitReason } from "test/jobDetailSteps"
import { renderTab } from "test/renderApp"
import { createUuid } from "utils/createUuid"

const PENDING_STATUS = "We're finding a vendor"

test("an owner's request is listed with the plans", async () => {
  const { approver } = await createRestaurant()
  await renderTab(approver, "Maintenance", { segment: "plans" })
  await pressText("Ask for a plan")

  await pressLabel("Service")
  await chooseFromSheet((await getCategory("hood-cleaning")).name)
  await pressText("Monthly")
  await pressText("Send request")

  expect(await screen.findByText(PENDING_STATUS)).toBeOnTheScreen()
})

test("an owner withdraws a request", async () => {
  const restaurant = await createRestaurant()
  await requestPlan(restaurant)
  await renderTab(restaurant.approver, "Maintenance", { segment: "plans" })

  await pressText(PENDING_STATUS)
  await pressText("Withdraw request")

  await waitUntilRemoved(PENDING_STATUS)
  expect(await restaurant.approver.api.get("/plan-requests")).toMatchObject({
    results: [],
  })
})

describe("a coordinator", () => {
  /** Presses `buttonLabel` on the card of a new restaurant's request. */
  async function decideRequest(buttonLabel: string) {
    const name = createUuid()
    const restaurant = await createRestaurant({ name })
    const { categoryName } = await requestPlan(restaurant)
    await openAsCoordinator("Tabs", { screen: "Organisations" })
    await pressText("Plan requests")
    await pressLabel(`${buttonLabel}: ${categoryName}, ${name}`)
    return restaurant
  }

  test("sets up the plan by choosing only its vendor", async () => {
    await createHoodVendor()
    const { approver } = await decideRequest("Set up the plan")

    await pressLabel("Vendor")
    const sheet = within(await screen.findByTestId("sheet"))
    await userEvent.press((await sheet.findAllByRole("radio"))[0]!)
    await pressText("Create plan")

    await screen.findByText("Plan created")
    expect(await approver.api.get("/plans")).toMatchObject({
      results: [{ everyDays: 30 }],
    })
  })

  test("gets an empty interval field when none was requested", async () => {
    const { location } = await createRestaurant()

    await openAsCoordinator("NewPlan", { locationId: location.id })

    expect(
      await screen.findByLabelText("Days between visits")
    ).toHaveDisplayValue("")
  })

  test("declines a request with a reason", async () => {
    const { approver } = await decideRequest("Decline")

    await submitReason("No vendor nearby", "Decline")

    await screen.findByText("Request declined")
    expect(await approver.api.get("/plan-requests")).toMatchObject({
      results: [{ declineReason: "No vendor nearby" }],
    })
  })
})
