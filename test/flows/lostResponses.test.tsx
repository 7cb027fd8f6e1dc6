import { screen } from "@testing-library/react-native"
import en from "locales/en"
import { createJob } from "test/api/jobs"
import { createRestaurant } from "test/api/restaurants"
import { createVendor } from "test/api/vendors"
import { chooseFromSheet, openAsCoordinator } from "test/coordinatorSteps"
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

test("a retried visit report with a photo succeeds", async () => {
  await openJobRoute(await createJob({ stage: "in_progress" }), "FinishVisit")
  await fillFields({ "Work notes": "Replaced the drain." })
  await pressWhenEnabled(() => screen.getAllByLabelText("Add a photo")[0]!)
  await pressText("Choose from library")
  await screen.findByText("1 of 6 photos")
  await pressAndLoseResponse("Send visit report", /visit\/finish$/)

  await pressText("Send visit report")

  expect(await screen.findByText("Visit report sent")).toBeOnTheScreen()
})

test("a retried change of vendor succeeds", async () => {
  const categorySlug = "locksmith"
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
