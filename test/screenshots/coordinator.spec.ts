import { createJob } from "../api/jobs"
import { createRestaurant } from "../api/restaurants"
import { createVendor } from "../api/vendors"
import { test } from "../browser/fixtures"
import { getButton, pressButton, pressTab } from "./interactions"
import { getTranslation } from "./getTranslation"

const EMPTY_PAGE = { results: [], next: null }

/** Vendor names are unique, and the projects share one database. */
function addProjectSuffix(vendorName: string): string {
  return `${vendorName} ${test.info().project.name}`
}

test("queue", async ({ app, page }) => {
  await app.open({ role: "coordinator" })
  await app.capture("queue-unassigned")
  for (const segment of ["awaiting", "stalled"]) {
    await pressTab(page, `coordinator:queue.${segment}.label`)
    await app.capture(`queue-${segment}`)
  }
  await pressButton(page, "coordinator:queue.newRequest")
  await app.capture("phone-request")
  await pressButton(page, "common:actions.close")
  await pressButton(page, "coordinator:jobSearch.title")
  await page.getByRole("searchbox").fill("fryer")
  await app.capture("job-search")
})

test("assignment", async ({ app, page }) => {
  await app.open({ role: "coordinator" })
  await page
    .getByText(getTranslation("coordinator:urgency.emergency"))
    .first()
    .click()
  await app.capture("assign")
  await pressButton(page, "coordinator:assign.searchAll")
  await app.capture("assign-search")
  await pressButton(page, "common:actions.close")
  await app.network.goOffline()
  await app.capture("assign-offline")
})

test("organisations", async ({ app, page }) => {
  await app.open({
    role: "coordinator",
    route: "Tabs",
    params: { screen: "Organisations" },
  })
  await app.capture("restaurants")
  await pressButton(page, "coordinator:organisations.export")
  await app.capture("export")
  await pressButton(page, "common:actions.close")
  await page.getByRole("button", { name: "Ember & Rye" }).click()
  await app.capture("restaurant")
  await page.getByRole("button", { name: "Park Slope" }).click()
  await app.capture("location-menu")
  await pressButton(page, "coordinator:tax.title")
  await getButton(page, "coordinator:tax.save").waitFor()
  await app.capture("tax")
  await pressButton(page, "common:actions.close")
  await app.navigate("Coordinators")
  await app.capture("coordinators")
})

test("empty tabs", async ({ app }) => {
  const lists = /^GET \/(jobs|vendors|organisations)$/
  await app.network.stubRequests(lists, EMPTY_PAGE)
  await app.network.stubRequests("GET /jobs/counts", {})
  await app.open({ role: "coordinator" })
  for (const screen of ["Queue", "Vendors", "Organisations"]) {
    await app.navigate("Tabs", { screen })
    await app.capture(`${screen.toLowerCase()}-empty`)
  }
})

test("assignment of a new organisation's job in an unserved area", async ({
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
  await app.network.stubRequests(`GET /jobs/${job.id}/matches`, {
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
    namePrefix: "Tri-State Commercial Plumbing and Drain Services",
  })
  const { job } = await createJob({ stage: "accepted", vendor })
  await app.open({
    role: "coordinator",
    route: "AssignVendor",
    params: { jobId: job.id },
  })
  await app.capture("reassign")
  await pressButton(page, "coordinator:assign.submit", { vendor: "" })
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
  await pressButton(page, "common:actions.back")
  await pressButton(page, "coordinator:rates.set")
  await app.capture("rates-new")
  await pressButton(page, "common:actions.back")
  await pressButton(page, "coordinator:vendorForm.editTitle")
  await app.capture("vendor-edit")
  await pressButton(page, "common:actions.back")
  await pressButton(page, "coordinator:vendor.users")
  await app.capture("vendor-users")
  await app.navigate("NewVendor")
  await pressButton(page, "coordinator:vendorForm.create")
  await app.capture("vendor-new-errors")
  await page
    .getByLabel(getTranslation("coordinator:vendorForm.name"))
    .fill(addProjectSuffix("Keystone Cooling"))
  await page
    .getByLabel(getTranslation("coordinator:vendorForm.postcodes"))
    .fill("07030")
  await pressButton(page, "coordinator:vendorForm.categories")
  await page.getByRole("checkbox").first().click()
  await pressButton(page, "common:actions.done")
  await pressButton(page, "coordinator:vendorForm.create")
  await app.capture("vendor-created")
})

test("archived vendor", async ({ app, page }) => {
  const { vendor } = await createVendor({
    namePrefix: "Greater Hudson Valley Kitchen Equipment Specialists",
  })
  await app.open({
    role: "coordinator",
    route: "VendorDetail",
    params: { vendorId: vendor.id },
  })
  await pressButton(page, "coordinator:vendor.archive")
  await app.capture("vendor-archive")
  await pressButton(page, "coordinator:vendor.archiveConfirm")
  await page
    .getByText(getTranslation("coordinator:vendor.archivedTitle"))
    .scrollIntoViewIfNeeded()
  await app.capture("vendor-archived")
})

test("vendor import", async ({ app, page }) => {
  const { vendor, vendorUser } = await createVendor({
    categorySlug: "sign-repair",
  })

  function chooseRows(buttonKey: string, rows: string[]) {
    const header =
      "Vendor;Services;ZIP codes;Hourly rate;After-hours rate;Trip fee;E-mail;Notes"
    return app.chooseFiles(getButton(page, buttonKey), {
      name: "Preferred vendors.csv",
      mimeType: "text/csv",
      buffer: Buffer.from([header, ...rows].join("\n")),
    })
  }

  await app.open({ role: "coordinator", route: "VendorImport" })
  await app.capture("import")
  await chooseRows("coordinator:import.pick", [
    "Peña Frío;Walkn cooler;100;110;165;75",
    "Gowanus Drains;Blocked drain;11215;1,250;140;60",
    "Spark & Wire;Electrical;Brooklyn;120;180;80",
  ])
  await app.capture("import-errors")
  await chooseRows("coordinator:import.pickAgain", [
    `${addProjectSuffix("Peña Frío")};All refrigeration;10013, 10014;110;165;75`,
    `${addProjectSuffix("Garden State Drains")};Blocked drain;7030;95,50;140;60;${vendorUser.user.email}`,
    `${vendor.name};Sign repair;10013;118;177;50`,
  ])
  await app.capture("import-preview")
  await pressButton(page, "coordinator:vendorImport.save", { count: 3 })
  await app.capture("import-done")
  await pressButton(page, "coordinator:vendorImport.invite", { count: 1 })
  await app.capture("import-skipped")
})
