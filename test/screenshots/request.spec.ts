import type { Page } from "@playwright/test"
import { getCategory } from "../api/categories"
import { advanceJob, createJob } from "../api/jobs"
import { createEquipment, createRestaurant } from "../api/restaurants"
import { expect, test } from "../browser/fixtures"
import { chooseOption, getButton, pressButton } from "./interactions"
import { getTranslation } from "./getTranslation"

const UNKNOWN_LABEL =
  "pilotlight://equipment/00000000-0000-4000-8000-000000000000/request"

function getSendButton(page: Page) {
  return getButton(page, "request:details.send", { urgency: "" })
}

async function createKitchen() {
  const restaurant = await createRestaurant()
  const walkIn = await createEquipment(restaurant, {
    label: "Walk-in cooler",
    area: "Back kitchen",
    categoryId: (await getCategory("walk-in-cooler-repair")).id,
  })
  const reachIn = await createEquipment(restaurant, {
    label: "Line reach-in",
    area: "Hot line",
    categoryId: (await getCategory("reach-in-fridge-repair")).id,
    warrantyEndsOn: `${new Date().getFullYear() + 1}-03-15`,
  })
  const scenario = await createJob({
    restaurant,
    stage: "submitted",
    categorySlug: "walk-in-cooler-repair",
    request: { equipmentId: walkIn.id },
  })
  return { ...scenario, walkIn, reachIn }
}

test("first step", async ({ app, page }) => {
  const { requester } = await createKitchen()
  await app.open({ account: requester, route: "RequestService" })
  await app.capture("browse")
  const searchField = page.getByRole("searchbox")
  await searchField.fill("frige")
  await app.capture("search")
  await searchField.fill("smell gas")
  await app.capture("search-gas")
  await searchField.fill("xyzzy")
  await app.capture("search-empty")
  await app.navigate("RequestService", { categoryGroup: "cooking" })
  await app.capture("group")
  await app.openLink(UNKNOWN_LABEL)
  await app.capture("unknown-label")
  await pressButton(page, "request:categoryStep.addEquipment")
  await app.capture("add-equipment")
  await pressButton(page, "request:equipment.submit")
  await app.capture("add-equipment-invalid")
  await pressButton(page, "request:categories.label")
  await app.capture("category-picker")
})

test("second step", async ({ app, page }) => {
  const { requester, reachIn } = await createKitchen()
  await app.open({
    account: requester,
    route: "RequestService",
    params: { equipmentId: reachIn.id },
  })
  await app.capture("details-empty")
  await getSendButton(page).click()
  await app.capture("details-invalid")
  await chooseOption(page, getTranslation("request:symptoms.notCold.label"))
  await pressButton(page, "request:photos.add")
  await app.capture("photo-source")
  await app.choosePhotos(getButton(page, "request:photos.choose"), 2)
  await pressButton(page, "request:windows.addTime")
  await app.capture("time-window")
  await page.getByRole("dialog").getByRole("radio").last().click()
  await pressButton(page, "common:calendar.addTime")
  await app.capture("details")
  await pressButton(page, "request:photos.position", {
    current: 2,
    total: 2,
  })
  await app.capture("photo-viewer")
  await pressButton(page, "request:photos.close")
  await pressButton(page, "request:photos.add")
  await app.choosePhotos(getButton(page, "request:photos.choose"), 4)
  await pressButton(page, "request:photos.add")
  await app.capture("photo-limit")
  await pressButton(page, "request:selfChecks.title", { count: 5 })
  await chooseOption(
    page,
    getTranslation("request:selfChecks.items.fanClear.title")
  )
  await app.capture("self-checks")
  await getSendButton(page).click()
  await expect(getButton(page, "request:sent.viewJob")).toBeVisible()
  await app.capture("sent")
})

test("safety advice, denied permission and offline", async ({ app, page }) => {
  const { requester } = await createRestaurant()
  const params = { categoryId: (await getCategory("fryer-repair")).id }
  await app.open({ account: requester, route: "RequestService", params })
  await app.denyPermission("camera")
  await pressButton(page, "request:photos.add")
  await pressButton(page, "request:photos.take")
  await expect(getButton(page, "request:photos.openSettings")).toBeVisible()
  await app.capture("camera-denied")
  await pressButton(page, "request:photos.notNow")
  await app.capture("safety-question")
  await page
    .getByLabel(getTranslation("request:details.description"))
    .fill("The gas wont stop leaking")
  await app.capture("safety-question-highlighted")
  await pressButton(page, "request:hazards.question")
  await app.capture("safety-advice")
  await pressButton(page, "request:hazards.dismiss")
  await chooseOption(page, getTranslation("request:symptoms.gasSmell.label"))
  await app.capture("gas")
  await app.network.goOffline()
  await getSendButton(page).click()
  await app.capture("queued-emergency")
})

test("locations and drafts", async ({ app, page }) => {
  const { approver, location } = await createRestaurant()
  const { street, city, postcode, timezone } = location
  const name = "Williamsburg Waterfront Commissary and Catering Kitchen"
  await approver.api.post("/locations", {
    name,
    street,
    city,
    postcode,
    timezone,
  })
  const params = { categoryId: (await getCategory("hood-cleaning")).id }
  await app.open({ account: approver, route: "RequestService", params })
  await app.capture("location")
  await page.getByRole("button", { name }).click()
  await chooseOption(page, getTranslation("request:symptoms.due.label"))
  await app.capture("routine-service")
  await pressButton(page, "common:actions.close")
  await app.navigate("RequestService", { locationId: location.id })
  await app.capture("draft")
})

test("editing, loading and failure", async ({ app, page }) => {
  const scenario = await createKitchen()
  const jobId = scenario.job.id
  await app.network.holdRequests(/GET \/categories/)
  await app.open({ account: scenario.requester, route: "RequestService" })
  await app.capture("loading")
  await app.network.restoreRequests()
  await app.network.failRequests(/GET \/categories/)
  await app.open({ account: scenario.requester, route: "RequestService" })
  await expect(getButton(page, "common:actions.retry")).toBeVisible()
  await app.capture("failed")
  await app.network.restoreRequests()
  await app.navigate("EditRequest", { jobId })
  await app.capture("edit")
  await advanceJob(scenario, "assigned")
  await expect(
    page.getByText(getTranslation("request:edit.lockedTitle"))
  ).toBeVisible()
  await app.capture("edit-assigned")
})
