import type { Page } from "@playwright/test"
import { createJob } from "../api/jobs"
import { createRestaurant } from "../api/restaurants"
import { createVendor } from "../api/vendors"
import { test } from "../browser/fixtures"
import { getButton } from "./interactions"
import { translate } from "./translate"

const EMPTY_PAGE = { results: [], next: null }

function getTab(page: Page, key: string) {
  return page.getByRole("tab", { name: translate(key) })
}

test("queue", async ({ app, page }) => {
  await app.open({ role: "coordinator" })
  await app.capture("queue-unassigned")
  for (const segment of ["awaiting", "stalled"]) {
    await getTab(page, `coordinator:queue.${segment}.label`).click()
    await app.capture(`queue-${segment}`)
  }
  await getButton(page, "coordinator:queue.newRequest").click()
  await app.capture("phone-request")
  await getButton(page, "common:actions.close").click()
  await getButton(page, "coordinator:jobSearch.title").click()
  await page.getByRole("searchbox").fill("fryer")
  await app.capture("job-search")
})

test("assignment", async ({ app, page }) => {
  await app.open({ role: "coordinator" })
  await page
    .getByText(translate("coordinator:urgency.emergency"))
    .first()
    .click()
  await app.capture("assign")
  await getButton(page, "coordinator:assign.searchAll").click()
  await app.capture("assign-search")
  await getButton(page, "common:actions.close").click()
  await app.network.goOffline()
  await app.capture("assign-offline")
})

test("restaurants", async ({ app, page }) => {
  await app.open({
    role: "coordinator",
    route: "Tabs",
    params: { screen: "Restaurants" },
  })
  await app.capture("restaurants")
  await getButton(page, "coordinator:restaurants.export").click()
  await app.capture("export")
  await getButton(page, "common:actions.close").click()
  await page.getByRole("button", { name: "Ember & Rye" }).click()
  await app.capture("restaurant")
  await getButton(page, "coordinator:tax.title").click()
  await app.capture("tax")
  await getButton(page, "common:actions.close").click()
  await app.navigate("Coordinators")
  await app.capture("coordinators")
})

test("empty, loading and failed tabs", async ({ app, page }) => {
  const lists = /^GET \/(jobs|vendors|organisations)$/
  await app.network.answerRequests(lists, EMPTY_PAGE)
  await app.network.answerRequests("GET /jobs/counts", {})
  await app.open({ role: "coordinator" })
  for (const screen of ["Queue", "Vendors", "Restaurants"]) {
    await app.navigate("Tabs", { screen })
    await app.capture(`${screen.toLowerCase()}-empty`)
  }

  await app.network.restoreRequests()
  await app.network.failRequests("GET /vendors")
  await app.network.holdRequests("GET /jobs")
  await app.open({ role: "coordinator" })
  await app.capture("queue-loading")
  await app.navigate("Tabs", { screen: "Vendors" })
  await getButton(page, "common:actions.retry").waitFor()
  await app.capture("vendors-failed")
})

test("assignment of a new restaurant's job in an unserved area", async ({
  app,
}) => {
  const restaurant = await createRestaurant({
    name: "The Old Saltmarsh Oyster House and Smokery",
  })
  await restaurant.approver.api.patch(`/locations/${restaurant.location.id}`, {
    postcode: "94103",
  })
  const { job } = await createJob({ restaurant })
  await app.open({
    role: "coordinator",
    route: "AssignVendor",
    params: { jobId: job.id },
  })
  await app.capture("assign-notices")
})

test("assignment with no vendor", async ({ app }) => {
  const { job } = await createJob()
  await app.network.answerRequests(`GET /jobs/${job.id}/matches`, {
    matches: [],
    isTaxRateSet: true,
  })
  await app.open({
    role: "coordinator",
    route: "AssignVendor",
    params: { jobId: job.id },
  })
  await app.capture("assign-empty")
})

test("assignment of a cancelled job", async ({ app }) => {
  const { job } = await createJob({ stage: "cancelled" })
  await app.open({
    role: "coordinator",
    route: "AssignVendor",
    params: { jobId: job.id },
  })
  await app.capture("assign-closed")
})

test("reassignment", async ({ app, page }) => {
  const vendor = await createVendor({
    name: "Tri-State Commercial Plumbing and Drain Services",
  })
  const { job } = await createJob({ stage: "accepted", vendor })
  await app.open({
    role: "coordinator",
    route: "AssignVendor",
    params: { jobId: job.id },
  })
  await app.capture("reassign")
  await getButton(page, "coordinator:assign.submit", { vendor: "" }).click()
  await app.capture("reassign-reason")
})

test("vendors", async ({ app, page }) => {
  await app.open({
    role: "coordinator",
    route: "Tabs",
    params: { screen: "Vendors" },
  })
  await app.capture("vendors")
  await page.getByRole("searchbox").fill("northline")
  await page.getByRole("button", { name: "Northline" }).first().click()
  await app.capture("vendor")
  await getButton(page, "coordinator:vendor.archive").scrollIntoViewIfNeeded()
  await app.capture("vendor-details")
  await page.getByRole("button", { name: "/h" }).first().click()
  await app.capture("rates-edit")
  await getButton(page, "common:actions.back").click()
  await getButton(page, "coordinator:rates.set").click()
  await app.capture("rates-new")
  await getButton(page, "common:actions.back").click()
  await getButton(page, "coordinator:vendorForm.editTitle").click()
  await app.capture("vendor-edit")
  await getButton(page, "common:actions.back").click()
  await getButton(page, "coordinator:vendor.users").click()
  await app.capture("vendor-users")
  await app.navigate("NewVendor")
  await getButton(page, "coordinator:vendorForm.create").click()
  await app.capture("vendor-new-errors")
  await page
    .getByLabel(translate("coordinator:vendorForm.name"))
    .fill("Keystone Cooling")
  await page
    .getByLabel(translate("coordinator:vendorForm.postcodes"))
    .fill("07030")
  await getButton(page, "coordinator:vendorForm.services").click()
  await page.getByRole("checkbox").first().click()
  await getButton(page, "common:actions.done").click()
  await getButton(page, "coordinator:vendorForm.create").click()
  await app.capture("vendor-created")
})

test("archived vendor", async ({ app, page }) => {
  const { vendor } = await createVendor({
    name: "Greater Hudson Valley Kitchen Equipment Specialists",
  })
  await app.open({
    role: "coordinator",
    route: "VendorDetail",
    params: { vendorId: vendor.id },
  })
  await getButton(page, "coordinator:vendor.archive").click()
  await app.capture("vendor-archive")
  await getButton(page, "coordinator:vendor.archiveConfirm").click()
  await page
    .getByText(translate("coordinator:vendor.archivedTitle"))
    .scrollIntoViewIfNeeded()
  await app.capture("vendor-archived")
})

test("vendor import", async ({ app, page }) => {
  function chooseRows(buttonKey: string, rows: string[]) {
    const header =
      "Vendor;Services;Postcodes;Hourly rate;After-hours rate;Trip fee;E-mail;Notes"
    return app.chooseFiles(getButton(page, buttonKey), {
      name: "Preferred vendors.csv",
      mimeType: "text/csv",
      buffer: Buffer.from([header, ...rows].join("\n")),
    })
  }

  await app.open({ role: "coordinator", route: "VendorImport" })
  await app.capture("import")
  await chooseRows("coordinator:import.pick", [
    "Peña Frío;Walkin cooler;10013;110;165;75",
    "Gowanus Drains;Blocked drain;11215;1,250;140;60",
    "Spark & Wire;Electrical;Brooklyn;120;180;80",
  ])
  await app.capture("import-errors")
  await chooseRows("coordinator:import.pickAgain", [
    "Peña Frío;All refrigeration;10013, 10014;110;165;75;dispatch@pena.example",
    "Garden State Drains;Blocked drain;7030;95,50;140;60;office@drains.example",
    "Northline Refrigeration;Walk-in cooler repair;10013;110;165;75",
  ])
  await app.capture("import-preview")
  await getButton(page, "coordinator:vendorImport.save", { count: 3 }).click()
  await app.capture("import-done")
})
