import { screen } from "@testing-library/react-native"
import {
  createHoodVendor,
  createPlan,
  getLocalDate,
  saveWoodFiredProfile,
} from "test/api/maintenance"
import { createRestaurant } from "test/api/restaurants"
import { createVendor } from "test/api/vendors"
import { openAsCoordinator } from "test/coordinatorSteps"
import { setUpDedicatedServer } from "test/dedicatedServer"
import {
  fillFields,
  pressLabel,
  pressText,
  waitUntilRemoved,
} from "test/interactions"
import { formatDate } from "utils/dateFormat"

const HOOD_TITLE = "Inspect and clean the hood"
const PUBLISHED_MESSAGE = "Published. The approvers were told."
/** The picker's first category, which needs no search. */
const CATEGORY = {
  name: "Reach-in fridge repair",
  slug: "reach-in-fridge-repair",
}

setUpDedicatedServer()

function openLocation({ location }) {
  return openAsCoordinator("LocationMaintenance", { locationId: location.id })
}

async function openDrafts() {
  const restaurant = await createRestaurant()
  await createHoodVendor()
  await saveWoodFiredProfile(restaurant)
  await openLocation(restaurant)
  return restaurant
}

async function listRecommendations({ approver }) {
  return (await approver.api.get("/recommendations")).results
}

test("the Organisations tab links to a location's drafts", async () => {
  const name = "Alder Grill"
  await saveWoodFiredProfile(await createRestaurant({ name }))
  await openAsCoordinator("Tabs", { screen: "Organisations" })

  await screen.findByText(/recommendations are waiting$/)
  await pressText("Drafts to review")
  await pressText(`${name} · Downtown`)

  expect(await screen.findByText(HOOD_TITLE)).toBeOnTheScreen()
})

test("an edited draft is visible to the organisation once published", async () => {
  const restaurant = await openDrafts()

  await pressLabel(`Edit: ${HOOD_TITLE}`)
  await fillFields({ "Estimated cost of a visit": "1,250" })
  await pressText("Save changes")
  await pressLabel(`Publish: ${HOOD_TITLE}`)
  await screen.findByText(PUBLISHED_MESSAGE)

  expect(await listRecommendations(restaurant)).toMatchObject([
    { title: HOOD_TITLE, estCost: "1250.00", everyDays: 30 },
  ])
})

test("a discarded draft is removed from the list", async () => {
  await openDrafts()

  await pressLabel(`Discard: ${HOOD_TITLE}`)
  await pressText("Discard")

  await waitUntilRemoved(HOOD_TITLE)
})

test("a written recommendation is published at once", async () => {
  const restaurant = await createRestaurant()
  await openLocation(restaurant)

  await pressText("Write a recommendation")
  await pressLabel("Service")
  await pressText(CATEGORY.name)
  await fillFields({
    Title: "Replace the gaskets",
    Reason: "Both doors leak cold air.",
    "Estimated cost of a visit": "180",
  })
  await pressText("Publish to the restaurant")
  await screen.findByText(PUBLISHED_MESSAGE)

  expect(await listRecommendations(restaurant)).toMatchObject([
    { title: "Replace the gaskets", status: "open", everyDays: null },
  ])
})

test("a new plan is listed with its due date", async () => {
  const restaurant = await createRestaurant()
  const { vendor } = await createVendor({ categorySlug: CATEGORY.slug })
  const today = getLocalDate(restaurant, 0)
  await openLocation(restaurant)

  await pressText("Plans")
  await pressText("New plan")
  await pressLabel("Service")
  await pressText(CATEGORY.name)
  await pressLabel("Vendor")
  await pressText(vendor.name)
  await pressText("180")
  await pressLabel("First due date")
  await pressLabel(formatDate(today, "full"))
  await pressText("Create plan")

  expect(await screen.findByText("Every 180 days · Downtown")).toBeOnTheScreen()
  expect(
    screen.getByText(formatDate(today, "monthDay"), { exact: false })
  ).toBeOnTheScreen()
})

test("an edited plan shows its new interval", async () => {
  const plan = await createPlan(await createRestaurant())
  await openAsCoordinator("PlanDetail", { planId: plan.id })

  await pressLabel("Edit plan")
  await fillFields({ "Days between visits": "45" })
  await pressText("Save plan")

  expect(await screen.findByText("Every 45 days")).toBeOnTheScreen()
})

test("an interval under 7 days shows a field error", async () => {
  const plan = await createPlan(await createRestaurant())
  await openAsCoordinator("EditPlan", { planId: plan.id })

  await fillFields({ "Days between visits": "3" })
  await pressText("Save plan")

  expect(await screen.findByText("Enter 7 or more.")).toBeOnTheScreen()
})

test("an edited rule shows its new interval", async () => {
  await openAsCoordinator("MaintenanceRules")

  await pressText("Hood, light cooking")
  await fillFields({ "Days between visits": "300" })
  await pressText("Save")

  expect(await screen.findByText("300 days")).toBeOnTheScreen()
})
