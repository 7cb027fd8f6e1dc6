import { screen } from "@testing-library/react-native"
import en from "locales/en"
import { getCategory } from "test/api/categories"
import { createJob } from "test/api/jobs"
import { getLocalDate } from "test/api/maintenance"
import { createRestaurant } from "test/api/restaurants"
import { createVendor } from "test/api/vendors"
import { chooseFromSheet, openAsCoordinator } from "test/coordinatorSteps"
import { setUpDedicatedServer } from "test/dedicatedServer"
import {
  fillFields,
  pressLabel,
  pressText,
  pressWhenEnabled,
} from "test/interactions"
import { network } from "test/network"
import { renderApp } from "test/renderApp"
import { openJobRoute } from "test/vendorSteps"
import { createUuid } from "utils/createUuid"
import { formatDate } from "utils/dateFormat"

setUpDedicatedServer()

async function pressAndLoseResponse(text, pattern) {
  network.loseNextResponse(pattern)
  await pressText(text)
  await screen.findByText(en.errors.network)
}

describe("adding a location", () => {
  async function saveWithoutResponse() {
    const { approver } = await createRestaurant()
    await renderApp({ account: approver, route: "Locations" })
    await pressText("Add location")
    await fillFields({
      "Location name": "Astoria",
      "Street address": "31 Ditmars Boulevard",
      City: "Queens",
      "ZIP or postal code": "11105",
    })
    await pressAndLoseResponse("Save", "POST /locations")
    return approver
  }

  test("a retry creates one location", async () => {
    const { api } = await saveWithoutResponse()

    await pressText("Save")

    await screen.findByText("31 Ditmars Boulevard, Queens")
    expect((await api.get("/locations")).results).toHaveLength(2)
  })

  test("an edited retry reports the first location and creates no other", async () => {
    const { api } = await saveWithoutResponse()

    await fillFields({ "Location name": "Astoria Park" })
    await pressText("Save")

    await screen.findByText("An earlier version of this was already received.")
    expect((await api.get("/locations")).results).toHaveLength(2)
  })
})

test.each(["100", "300"])(
  "a limit that went from 100 to 250 without a response can be saved as %s",
  async (limit) => {
    const { approver } = await createRestaurant({ approvalLimit: "100" })
    await renderApp({ account: approver, route: "Organisation" })
    await screen.findByDisplayValue("100")
    await fillFields({ "Approval limit": "250" })
    // The new name shows when the form has reloaded the organisation.
    await approver.api.patch("/organisation", { name: "Juniper & Co" })
    await pressAndLoseResponse("Save", "PATCH /organisation")
    await screen.findByDisplayValue("Juniper & Co")

    await fillFields({ "Approval limit": limit })
    await pressText("Save")

    await screen.findByText("Changes saved")
    expect(await approver.api.get("/organisation")).toMatchObject({
      approvalLimit: `${limit}.00`,
    })
  }
)

test("a retried Add vendor opens the new vendor", async () => {
  await openAsCoordinator("NewVendor")
  await fillFields({
    "Company name": `Keystone ${createUuid()}`,
    "ZIP codes served": "10013",
  })
  await pressLabel("Services")
  await chooseFromSheet("Locksmith")
  await pressText("Done")
  await pressAndLoseResponse("Add vendor", "POST /vendors")

  await pressText("Add vendor")

  expect(await screen.findByText("1 service has no rates")).toBeOnTheScreen()
})

test("a retried Add equipment creates one record", async () => {
  const { requester } = await createRestaurant()
  await renderApp({ account: requester, route: "RequestService" })
  await fillFields({ "Search equipment or services": "fryer" })
  await pressLabel("Add equipment")
  await fillFields({ Name: "Right fryer" })
  await pressAndLoseResponse("Add and continue", "POST /equipment")

  await pressText("Add and continue")

  await screen.findByText("Not heating")
  expect((await requester.api.get("/equipment")).results).toHaveLength(1)
})

test("a retried inspection entry is recorded once", async () => {
  const restaurant = await createRestaurant()
  const params = {
    locationId: restaurant.location.id,
    categoryId: (await getCategory("hood-cleaning")).id,
  }
  const app = await renderApp({
    account: restaurant.approver,
    route: "ExternalService",
    params,
  })
  await fillFields({ "Company that did it": "Clear Hoods" })
  await pressLabel("Date done")
  await pressLabel(formatDate(getLocalDate(restaurant, 0), "full"))
  await pressAndLoseResponse("Add to the record", /external-services$/)

  await pressText("Add to the record")

  await screen.findByText("Added to the inspection record")
  app.navigate("InspectionItem", params)
  expect(await screen.findAllByLabelText(/^Remove the visit/)).toHaveLength(1)
})

test("a retried Create plan creates one plan", async () => {
  const restaurant = await createRestaurant()
  const categorySlug = "locksmith"
  const { vendor } = await createVendor({ categorySlug })
  await openAsCoordinator("NewPlan", { locationId: restaurant.location.id })
  await pressLabel("Service")
  await chooseFromSheet("Locksmith")
  await pressLabel("Vendor")
  await pressText(vendor.name)
  await pressText("180")
  await pressLabel("First due date")
  await pressLabel(formatDate(getLocalDate(restaurant, 0), "full"))
  await pressAndLoseResponse("Create plan", "POST /plans")

  await pressText("Create plan")

  await screen.findByText("Plan created")
  expect((await restaurant.approver.api.get("/plans")).results).toHaveLength(1)
})

test("a visit report with a photo is retried automatically", async () => {
  await openJobRoute(await createJob({ stage: "in_progress" }), "FinishVisit")
  await fillFields({ "Work notes": "Replaced the drain." })
  await pressWhenEnabled(() => screen.getAllByLabelText("Add a photo")[0]!)
  await pressText("Choose from library")
  await screen.findByText("1 of 6 photos")
  network.loseNextResponse(/visit\/finish$/)

  await pressText("Send visit report")

  expect(await screen.findByText("Visit report sent")).toBeOnTheScreen()
})

test("a retried change of vendor succeeds", async () => {
  const categorySlug = "painting"
  const { vendor } = await createVendor({ categorySlug })
  const { job } = await createJob({ stage: "scheduled", categorySlug })
  await openAsCoordinator("AssignVendor", { jobId: job.id })
  await pressText(`Assign ${vendor.name}`)
  await pressText("Not answering")
  await pressAndLoseResponse("Reassign job", /assignment\/replacement$/)

  await pressText("Reassign job")

  expect(await screen.findByText(`Sent to ${vendor.name}`)).toBeOnTheScreen()
})

test("a retried password change succeeds", async () => {
  const { requester } = await createRestaurant()
  await renderApp({ account: requester, route: "Password" })
  await fillFields({
    "Current password": requester.password,
    "New password": "lowboy hinge 77",
  })
  await pressAndLoseResponse("Save", "POST /me/password")

  await pressText("Save")

  expect(await screen.findByText("Password changed")).toBeOnTheScreen()
})

test("an account deletion without a response is confirmed when the session ends", async () => {
  const { requester } = await createRestaurant()
  await renderApp({ account: requester, route: "AccountDeletion" })
  await fillFields({ "Your password, to confirm": requester.password })
  network.loseNextResponse("POST /me/deletion")

  await pressText("Delete my account")

  expect(await screen.findByText("Your account was deleted.")).toBeOnTheScreen()
})
