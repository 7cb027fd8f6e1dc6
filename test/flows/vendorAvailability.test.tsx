import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { createJob } from "test/api/jobs"
import { preferVendor } from "test/api/vendorPreferences"
import { createVendor, type VendorWithUser } from "test/api/vendors"
import { openAsCoordinator } from "test/coordinatorSteps"
import { setUpDedicatedServer } from "test/dedicatedServer"
import { pressLabel, pressText } from "test/interactions"
import { renderApp } from "test/renderApp"
import { formatDate } from "utils/dateFormat"
import { getToday } from "utils/dates"

// The tests share their vendors, so each job has its own category.
setUpDedicatedServer()

function expectStoredVendor(
  { vendor, vendorUser }: VendorWithUser,
  expected: object
) {
  return waitFor(async () =>
    expect(await vendorUser.api.get(`/vendors/${vendor.id}`)).toMatchObject(
      expected
    )
  )
}

async function openMatches(categorySlug: string, vendorChanges: object) {
  const { job, vendor, coordinator } = await createJob({
    categorySlug,
    request: { urgency: "emergency" },
  })
  await coordinator.api.patch(`/vendors/${vendor.id}`, vendorChanges)
  await openAsCoordinator("AssignVendor", { jobId: job.id })
}

test("a vendor stops taking emergencies", async () => {
  const scenario = await createVendor()
  await renderApp({ account: scenario.vendorUser, route: "Availability" })

  fireEvent(
    await screen.findByLabelText("Take emergencies"),
    "valueChange",
    false
  )

  await expectStoredVendor(scenario, { acceptsEmergencies: false })
})

test("a vendor picks its last day away", async () => {
  const scenario = await createVendor()
  await renderApp({ account: scenario.vendorUser, route: "Availability" })

  await pressLabel("Away until")
  await pressLabel(formatDate(getToday(), "full"))

  await expectStoredVendor(scenario, { unavailableUntil: getToday() })
})

test("a vendor ends its absence from the inbox", async () => {
  const scenario = await createVendor()
  const { vendor, vendorUser } = scenario
  await vendorUser.api.patch(`/vendors/${vendor.id}`, {
    unavailableUntil: "2099-03-01",
  })
  await renderApp({ account: vendorUser })

  await pressText("Review availability")
  await pressText("We're back")

  await expectStoredVendor(scenario, { unavailableUntil: null })
})

test("a coordinator enters the insurance date", async () => {
  const scenario = await createVendor()
  await openAsCoordinator("EditVendor", { vendorId: scenario.vendor.id })

  await pressLabel("Insured until (optional)")
  await pressLabel(formatDate(getToday(), "full"))
  await pressText("Save")

  await expectStoredVendor(scenario, { insuranceExpiresOn: getToday() })
})

test.each([
  [
    "Outside its service area",
    "smoker-repair",
    { serviceAreaPostcodes: ["94103"] },
  ],
  ["Away until Mar 1", "boiler-repair", { unavailableUntil: "2099-03-01" }],
  ["Not taking emergencies", "juicer-repair", { acceptsEmergencies: false }],
  [
    "Insurance expired Mar 1, 2020",
    "mixer-repair",
    { insuranceExpiresOn: "2020-03-01" },
  ],
])(
  "a match that reads %j is not preselected",
  async (note, categorySlug, changes) => {
    await openMatches(categorySlug, changes)

    expect(
      await screen.findByRole("radio", { name: new RegExp(note) })
    ).not.toBeChecked()
  }
)

test("a preferred vendor outside its area is not preselected", async () => {
  const categorySlug = "toaster-repair"
  const scenario = await createJob({ stage: "accepted", categorySlug })
  const { vendor, coordinator } = scenario
  await preferVendor(scenario)
  await coordinator.api.patch(`/vendors/${vendor.id}`, {
    serviceAreaPostcodes: ["94103"],
  })
  const { job } = await createJob({ categorySlug, restaurant: scenario })

  await openAsCoordinator("AssignVendor", { jobId: job.id })

  expect(
    await screen.findByRole("radio", { name: new RegExp(vendor.name) })
  ).not.toBeChecked()
})

test("a blocked vendor cannot be selected", async () => {
  const { job, vendor, approver, coordinator } = await createJob({
    stage: "accepted",
    categorySlug: "awning-repair",
  })
  await approver.api.post("/vendor-preferences", {
    vendorId: vendor.id,
    kind: "blocked",
  })
  const replacement = await createVendor({ categorySlug: "awning-repair" })
  await coordinator.api.post(`/jobs/${job.id}/assignment/replacement`, {
    vendorId: replacement.vendor.id,
    reason: "Blocked",
  })

  await openAsCoordinator("AssignVendor", { jobId: job.id })

  expect(
    await screen.findByRole("radio", { name: /Blocked by this restaurant/ })
  ).toBeDisabled()
})
