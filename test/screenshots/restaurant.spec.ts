import {
  createEquipment,
  createLocation,
  createRestaurant,
} from "../api/restaurants"
import { createJob } from "../api/jobs"
import { expect, test } from "../browser/fixtures"
import { getTranslation } from "./getTranslation"
import { pressButton } from "./interactions"

test("home and its lists", async ({ app, page }) => {
  await app.open({ role: "approver" })
  await app.capture("home")

  await page
    .getByText(getTranslation("restaurant:home.commonCategories"))
    .scrollIntoViewIfNeeded()
  await app.capture("home-end")

  await app.navigate("UpcomingVisits")
  await app.capture("visits")

  await app.navigate("FilteredJobs", {
    title: getTranslation("restaurant:home.tasks.approveQuote", { count: 2 }),
    filters: { nextStep: ["approve_quote"] },
  })
  await app.capture("quotes-to-approve")

  await app.navigate("Tabs")
  await app.network.goOffline()
  await app.capture("home-offline")
})

test("home of a requester", async ({ app, page }) => {
  await app.open({ role: "requester" })
  await app.capture("home-requester")

  await page.getByText(getTranslation("restaurant:allLocations")).click()
  await app.capture("home-locations")
})

test("a new organisation", async ({ app }) => {
  const { approver } = await createRestaurant()
  await app.open({ account: approver })
  await app.capture("home-empty")

  await app.navigate("Tabs", { screen: "Jobs" })
  await app.capture("jobs-empty")

  await app.navigate("UpcomingVisits")
  await app.capture("visits-empty")
})

test("long names", async ({ app }) => {
  const restaurant = await createRestaurant()
  await restaurant.approver.api.patch(`/locations/${restaurant.location.id}`, {
    name: "Grand Central Terminal, Lower Dining Concourse",
  })
  const equipment = await createEquipment(restaurant, {
    label: "Three-compartment sink behind the pastry station on the mezzanine",
  })
  await createJob({
    stage: "scheduled",
    restaurant,
    request: { equipmentId: equipment.id, urgency: "emergency" },
  })
  await app.open({ account: restaurant.approver })
  await app.capture("home-long-names")
})

test("jobs", async ({ app, page }) => {
  await app.open({
    role: "approver",
    route: "Tabs",
    params: { screen: "Jobs" },
  })
  await app.capture("jobs-current")

  await page
    .getByRole("tab", { name: getTranslation("restaurant:jobs.past") })
    .click()
  await app.capture("jobs-past")

  await page.getByRole("searchbox").fill("zeppelin")
  await expect(
    page.getByText(getTranslation("restaurant:jobs.noMatchesTitle"))
  ).toBeVisible()
  await app.capture("jobs-no-matches")

  await page.getByText(getTranslation("restaurant:jobs.anyDate")).click()
  await app.capture("jobs-dates")
})

test("status and urgency filters", async ({ app, page }) => {
  await app.open({
    role: "approver",
    route: "Tabs",
    params: { screen: "Jobs" },
  })
  await app.capture("jobs-unfiltered")
  await pressButton(page, "restaurant:jobs.anyStatus")
  await app.capture("status-filter")
  await pressButton(page, "common:actions.close")
  await pressButton(page, "restaurant:jobs.anyUrgency")
  await app.capture("urgency-filter")
})

test("trade filter", async ({ app, page }) => {
  await app.open({
    role: "approver",
    route: "Tabs",
    params: { screen: "Jobs" },
  })
  await pressButton(page, "restaurant:jobs.allCategories")
  await app.capture("jobs-trades")
})

test("archived location", async ({ app, page }) => {
  const restaurant = await createRestaurant()
  const { approver, location } = restaurant
  const { id: equipmentId } = await createEquipment(restaurant)
  await createLocation(restaurant, "Uptown")
  await approver.api.patch(`/locations/${location.id}`, { isArchived: true })
  await app.open({
    account: approver,
    route: "EquipmentDetail",
    params: { equipmentId },
  })
  await app.capture("archived-location-equipment")
  await app.navigate("RequestService", { equipmentId })
  await app.capture("archived-location-request")
  await app.navigate("Tabs", { screen: "Jobs" })
  await pressButton(page, "restaurant:allLocations")
  await app.capture("archived-location-filter")
})
