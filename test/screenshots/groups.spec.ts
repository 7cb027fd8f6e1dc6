import { getCategory } from "../api/categories"
import { createJob } from "../api/jobs"
import { getLocalDate } from "../api/maintenance"
import { createLocation, createRestaurant } from "../api/restaurants"
import { test } from "../browser/fixtures"
import { getTranslation } from "./getTranslation"
import { fillFields, getButton, pressButton } from "./interactions"

const LOCATION_NAMES = [
  "Astoria",
  "Atlantic Terminal Food Hall and Catering Kitchen",
  "Chelsea",
  "Greenpoint",
  "Harlem",
  "Park Slope",
  "Red Hook",
  "Tribeca",
]

async function createGroup() {
  const restaurant = await createRestaurant()
  const locations = await Promise.all(
    LOCATION_NAMES.map((name) => createLocation(restaurant, name))
  )
  return { restaurant, locations }
}

test("location import", async ({ app, page }) => {
  function chooseRows(buttonKey: string, rows: string[]) {
    const header = "Store #,Store Name,Address,City,State,Zip,Phone"
    return app.chooseFiles(getButton(page, buttonKey), {
      name: "Store list.csv",
      mimeType: "text/csv",
      buffer: Buffer.from([header, ...rows].join("\n")),
    })
  }

  const { approver } = await createRestaurant()
  await app.open({ account: approver, route: "Locations" })
  await app.capture("locations")
  await pressButton(page, "account:locationImport.open")
  await app.capture("import")
  await chooseRows("coordinator:import.pick", [
    "1,Downtown,400 N State St,Chicago,IL,60654",
    "2,Allston,1 Harvard Ave,Boston,MA,92134",
  ])
  await app.capture("import-errors")
  await chooseRows("coordinator:import.pickAgain", [
    "1,SoHo,12 Mercer St.,New York,NY,10013",
    "2,Allston,1 Harvard Ave,Boston,MA,2134,(617) 555-0134",
    "3,Palafox,20 S Palafox St,Pensacola,FL,32502",
  ])
  await app.capture("import-preview")
  await pressButton(page, "account:locationImport.save", { count: 3 })
  await app.capture("import-done")
})

test("tax for several locations", async ({ app, page }) => {
  const { restaurant } = await createGroup()
  await app.open({
    role: "coordinator",
    route: "OrganisationDetail",
    params: { orgId: restaurant.location.orgId },
  })
  await app.capture("restaurant")
  await pressButton(page, "coordinator:tax.set")
  await pressButton(page, "coordinator:tax.selectAll")
  await page.getByRole("checkbox", { name: "Astoria" }).click()
  await app.capture("tax")
  await pressButton(page, "coordinator:tax.setFor", { count: 8 })
  await fillFields(page, { "coordinator:tax.field": "6.25" })
  await app.capture("tax-sheet")
  await pressButton(page, "coordinator:tax.save")
  await app.capture("tax-saved")
})

test("location overview", async ({ app, page }) => {
  const { restaurant, locations } = await createGroup()
  const vendor = await createJob({
    restaurant,
    request: { urgency: "emergency" },
  })
  await createJob({
    restaurant: { ...restaurant, location: locations[4]! },
    vendor,
    stage: "invoice_approved",
    quoteTotal: "2640.00",
  })
  await restaurant.approver.api.post(
    `/locations/${locations[1]!.id}/external-services`,
    {
      categoryId: (await getCategory("backflow-test")).id,
      doneOn: getLocalDate(restaurant, -500),
      providerName: "Bowery Plumbing",
    }
  )
  await app.open({ account: restaurant.approver })
  const link = getButton(page, "restaurant:overview.open", { locationCount: 9 })
  await link.scrollIntoViewIfNeeded()
  await app.capture("home")
  await link.click()
  await app.capture("overview")
  await page
    .getByPlaceholder(getTranslation("restaurant:overview.search"))
    .fill("Boston")
  await app.capture("overview-no-matches")
})
