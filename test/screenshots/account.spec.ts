import { getCategory } from "../api/categories"
import { createEquipment, createRestaurant } from "../api/restaurants"
import { createVendor } from "../api/vendors"
import { test } from "../browser/fixtures"
import { pressButton } from "./interactions"
import { getTranslation } from "./getTranslation"

const ACCOUNT_TAB = { route: "Tabs", params: { screen: "Account" } }

test("the Account tab of the other roles", async ({ app }) => {
  await app.open({ role: "coordinator", ...ACCOUNT_TAB })
  await app.capture("tab-coordinator")
  await app.open({ account: (await createVendor()).vendorUser, ...ACCOUNT_TAB })
  await app.capture("tab-vendor")
  await app.open({
    account: (await createRestaurant()).requester,
    ...ACCOUNT_TAB,
  })
  await app.capture("tab-requester")
})

test("settings", async ({ app, page }) => {
  const { approver } = await createRestaurant()
  await app.open({ account: approver, ...ACCOUNT_TAB })
  await app.capture("tab-approver")
  for (const [key, name] of Object.entries({
    "account:language.title": "language",
    "account:signOut.label": "sign-out",
  })) {
    await pressButton(page, key)
    await app.capture(name)
    await page.keyboard.press("Escape")
  }
  for (const [route, name] of Object.entries({
    Profile: "profile",
    Password: "password",
    Organisation: "organisation",
    AccountDeletion: "deletion",
  })) {
    await app.navigate(route)
    await app.capture(name)
  }
})

test("locations", async ({ app, page }) => {
  const { approver } = await createRestaurant()
  const address = {
    street: "1200 Frank Sinatra Drive North, Waterfront Level",
    city: "Hoboken",
    postcode: "07030",
    timezone: "America/New_York",
  }
  await approver.api.post("/locations", {
    name: "Hoboken Waterfront Terrace and Private Dining",
    ...address,
  })
  await app.network.failRequests("GET /locations")
  await app.open({ account: approver, route: "Locations" })
  await page.getByText(getTranslation("common:actions.retry")).last().waitFor()
  await app.capture("locations-failed")
  await app.network.restoreRequests()
  await pressButton(page, "common:actions.retry")
  await app.capture("locations")
  await page.getByRole("button", { name: address.street }).click()
  await app.capture("location-empty")
  await pressButton(page, "account:location.archive")
  await app.capture("location-archive")
  await pressButton(page, "account:location.archiveConfirm")
  await app.capture("location-archived")
  await app.network.goOffline()
  await pressButton(page, "common:actions.edit")
  await app.capture("location-form-offline")
})

test("equipment", async ({ app, page }) => {
  const restaurant = await createRestaurant()
  const locationId = restaurant.location.id
  await restaurant.approver.api.patch(`/locations/${locationId}`, {
    phone: "(212) 555-0142",
    accessNotes: "Side door on Howard Street. Ask for the chef.",
  })
  await createEquipment(restaurant)
  await createEquipment(restaurant, {
    label: "Left fryer",
    categoryId: (await getCategory("fryer-repair")).id,
    area: "Hot line",
    make: "Hotside",
    model: "GF-45",
    installedOn: "2018-06-01",
    replacementCost: "3000.00",
  })
  await app.open({
    account: restaurant.approver,
    route: "LocationDetail",
    params: { locationId },
  })
  await app.capture("location")
  await page.getByRole("button", { name: "Left fryer" }).click()
  await pressButton(page, "common:actions.more")
  await pressButton(page, "equipment:detail.edit")
  await app.capture("equipment-form")
  await page
    .getByText(getTranslation("account:equipment.replacementCostHint"))
    .scrollIntoViewIfNeeded()
  await app.capture("equipment-form-end")
  await app.navigate("LocationForm")
  await app.capture("location-form")
})
