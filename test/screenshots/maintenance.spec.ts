import type { Page } from "@playwright/test"
import {
  createPlan,
  createRecommendation,
  saveWoodFiredProfile,
} from "../api/maintenance"
import { createRestaurant } from "../api/restaurants"
import { expect, test } from "../browser/fixtures"
import { chooseOption, pressButton, pressRow, pressTab } from "./interactions"
import { getTranslation } from "./getTranslation"

const MAINTENANCE_TAB = {
  route: "Tabs",
  params: { screen: "Maintenance" },
} as const
const LIST_REQUESTS = /^GET \/(plans|recommendations|.*inspection-)/
const HOOD_NAME = /Hood cleaning|Limpieza de campana/

function goBack(page: Page) {
  return pressRow(
    page,
    new RegExp(`^${getTranslation("common:actions.back")}$`)
  )
}

test("recommendations and plans", async ({ app, page }) => {
  await app.open({ role: "approver", ...MAINTENANCE_TAB })
  await app.capture("recommended")
  await page
    .getByRole("button", {
      name: getTranslation("maintenance:decisions.acceptPlan"),
    })
    .click()
  await app.capture("accept-plan")
  await pressButton(page, "common:actions.close")
  await page
    .getByText(getTranslation("maintenance:snoozed.title"))
    .scrollIntoViewIfNeeded()
  await app.capture("recommended-links")
  await pressButton(page, "maintenance:snoozed.title")
  await app.capture("snoozed")
  await goBack(page)

  await pressTab(page, "maintenance:segments.plans")
  await app.capture("plans")
  await pressRow(page, /condens/i)
  await app.capture("plan")
  await pressButton(page, "maintenance:plan.pause")
  await app.capture("plan-pause")
})

test("inspection record", async ({ app, page }) => {
  await app.open({ role: "approver", ...MAINTENANCE_TAB })
  await pressButton(page, "maintenance:inspection.title")
  await app.capture("inspection-locations")
  await chooseOption(page, "Canal Street")
  await app.capture("inspection")
  await pressRow(page, /extin/i)
  await app.capture("inspection-item")
  await pressButton(page, "maintenance:externalService.add")
  await pressButton(page, "maintenance:externalService.save")
  await app.capture("external-service-errors")
})

test("a new organisation", async ({ app, page }) => {
  const { approver } = await createRestaurant()
  await app.open({ account: approver, ...MAINTENANCE_TAB })
  await pressTab(page, "maintenance:segments.plans")
  await app.capture("plans-empty")
  await pressTab(page, "maintenance:segments.recommended")
  await app.capture("recommended-empty")
  await pressButton(page, "maintenance:inspection.title")
  await app.capture("inspection-empty")
  await pressRow(page, HOOD_NAME)
  await app.capture("inspection-item-empty")
  await goBack(page)

  await pressButton(page, "maintenance:profile.start")
  for (const key of [
    "lowVolume",
    "electric",
    "noHood",
    "underSinkTrap",
    "hardWater",
  ]) {
    await app.capture(`profile-${key}`)
    await chooseOption(
      page,
      getTranslation(`maintenance:profile.options.${key}.title`)
    )
  }
  await app.capture("profile-review")
  await pressButton(page, "maintenance:profile.save")
  await app.capture("inspection-no-hood")
  await goBack(page)
  await app.capture("recommended-due")
})

test("long text and offline", async ({ app, page }) => {
  const restaurant = await createRestaurant()
  const { approver } = restaurant
  const plan = await createPlan(restaurant, { active: false })
  const acceptedRecommendation = await createRecommendation(restaurant, {
    priority: "low",
  })
  await approver.api.post(
    `/recommendations/${acceptedRecommendation.id}/decision`,
    {
      decision: "accept",
    }
  )
  await createRecommendation(restaurant, {
    title: "Replace the access panels along the whole rooftop exhaust duct",
    estCost: "12480.50",
  })
  await app.open({ account: approver })
  await app.capture("home")
  await pressButton(page, "common:actions.seeAll")
  await app.capture("finish-request")
  await app.navigate("PlanDetail", { planId: plan.id })
  await app.capture("plan-paused")
  await app.navigate(MAINTENANCE_TAB.route, MAINTENANCE_TAB.params)
  await app.network.goOffline()
  await page
    .getByText(getTranslation("maintenance:decisions.snooze.label"))
    .last()
    .scrollIntoViewIfNeeded()
  await app.capture("recommended-offline")
})

test("a requester, loading and failure", async ({ app, page }) => {
  await app.open({ role: "requester" })
  await app.network.holdRequests(LIST_REQUESTS)
  await app.navigate(MAINTENANCE_TAB.route, MAINTENANCE_TAB.params)
  await app.capture("recommended-loading")
  await app.network.restoreRequests()
  await app.network.failRequests("GET /plans")
  await pressTab(page, "maintenance:segments.plans")
  await expect(
    page.getByText(getTranslation("common:actions.retry"))
  ).toBeVisible()
  await app.capture("plans-failed")
  await app.open({ role: "requester", ...MAINTENANCE_TAB })
  await app.capture("recommended-requester")
})

test("coordinator's review", async ({ app, page }) => {
  await app.open({
    role: "coordinator",
    route: "Tabs",
    params: { screen: "Organisations" },
  })
  await app.capture("restaurants")
  await pressButton(page, "maintenance:drafts.title")
  await app.capture("draft-queue")
  await pressRow(page, "Orchard Street")
  await app.capture("drafts")
  await page
    .getByRole("button", {
      name: getTranslation("maintenance:review.discard.label"),
    })
    .first()
    .click()
  await app.capture("draft-discard")
  await pressButton(page, "common:actions.cancel")
  await page
    .getByRole("button", { name: getTranslation("common:actions.edit") })
    .first()
    .click()
  await app.capture("draft-edit")
  await pressButton(page, "maintenance:fields.vendor")
  await app.capture("draft-vendors")
})

test("coordinator's forms and rules", async ({ app, page }) => {
  const restaurant = await createRestaurant()
  const locationId = restaurant.location.id
  await restaurant.approver.api.patch(`/locations/${locationId}`, {
    postcode: "94103",
  })
  await saveWoodFiredProfile(restaurant)
  await app.open({
    role: "coordinator",
    route: "LocationMaintenance",
    params: { locationId },
  })
  await app.capture("drafts-no-local-rates")
  await pressTab(page, "maintenance:segments.current")
  await app.capture("published-empty")
  await pressTab(page, "maintenance:segments.plans")
  await pressButton(page, "maintenance:planForm.new.title")
  await app.capture("plan-new")
  await pressButton(page, "maintenance:planForm.new.save")
  await app.capture("plan-new-errors")

  await app.navigate("MaintenanceRules")
  await app.capture("rules")
  await pressButton(page, "maintenance:rules.keys.hood_solid_fuel.title")
  await app.capture("rule-edit")
})

test("coordinator's plan and recommendation", async ({ app }) => {
  const restaurant = await createRestaurant()
  const locationId = restaurant.location.id
  await app.open({ role: "coordinator" })
  await app.navigate("EditPlan", { planId: (await createPlan(restaurant)).id })
  await app.capture("plan-edit")
  await app.navigate("NewRecommendation", {
    locationId,
    orgId: restaurant.approver.user.orgId,
  })
  await app.capture("recommendation-new")
})

test("resuming and ending a plan", async ({ app, page }) => {
  const restaurant = await createRestaurant()
  const plan = await createPlan(restaurant, { active: false })
  await app.open({
    account: restaurant.approver,
    route: "PlanDetail",
    params: { planId: plan.id },
  })
  await pressButton(page, "maintenance:plan.resume")
  await app.capture("plan-resume")
  await page.getByRole("button", { name: /^(Resume on|Reanudar el)/ }).click()
  await app.capture("plan-resumed")
  await pressButton(page, "maintenance:plan.end")
  await app.capture("plan-end")
  await pressButton(page, "maintenance:plan.end")
  await app.capture("plan-ended")
})
