import {
  fireEvent,
  screen,
  userEvent,
  within,
} from "@testing-library/react-native"
import { millisecondsInMinute } from "date-fns/constants"
import { createJob } from "test/api/jobs"
import { sendMessage } from "test/api/messages"
import { createRestaurant } from "test/api/restaurants"
import { createVendor } from "test/api/vendors"
import { chooseFromSheet, openAsCoordinator } from "test/coordinatorSteps"
import { setUpDedicatedServer } from "test/dedicatedServer"
import {
  fillFields,
  pressLabel,
  pressText,
  waitUntilRemoved,
} from "test/interactions"
import { createUuid } from "utils/createUuid"

// The tests share their vendors, so each job has its own category.
setUpDedicatedServer()

async function renderAssignment(options: Parameters<typeof createJob>[0]) {
  const scenario = await createJob(options)
  await openAsCoordinator("AssignVendor", { jobId: scenario.job.id })
  return scenario
}

describe("queue", () => {
  test("the best match is assigned in two taps", async () => {
    const { vendor } = await createJob({
      categorySlug: "smoker-repair",
      request: { urgency: "emergency" },
    })
    await openAsCoordinator()

    await pressText("Smoker repair")
    await pressText(`Assign ${vendor.name}`)

    expect(await screen.findByText(`Sent to ${vendor.name}`)).toBeOnTheScreen()
    await waitUntilRemoved("Smoker repair")
  })

  test("a rejected job shows its return reason", async () => {
    const { job, vendorUser } = await createJob({
      stage: "assigned",
      request: { urgency: "emergency" },
    })
    await vendorUser.api.post(`/jobs/${job.id}/assignment/decision`, {
      decision: "reject",
      reason: "Van broke down",
    })

    await openAsCoordinator()

    expect(
      await screen.findByText(/^Rejected: Van broke down/)
    ).toBeOnTheScreen()
  })

  test("a job that awaits acceptance opens its reassignment", async () => {
    const { vendor } = await createJob({
      stage: "assigned",
      categorySlug: "rotisserie-repair",
      request: { urgency: "emergency" },
    })
    await openAsCoordinator()

    await pressText(/^Awaiting/)
    await pressText("Rotisserie repair")

    expect(await screen.findByText(`Now with ${vendor.name}`)).toBeOnTheScreen()
  })

  test("a phone request starts by selecting the organisation", async () => {
    await createRestaurant({ name: "Quince Diner" })
    await openAsCoordinator()

    await userEvent.press(screen.getAllByLabelText("Take a phone request")[0]!)
    await chooseFromSheet("Quince Diner")

    expect(await screen.findByText("What needs fixing?")).toBeOnTheScreen()
  })
})

describe("assignment", () => {
  test("the restaurant's unread messages open from the request", async () => {
    const { job, requester } = await renderAssignment({
      categorySlug: "mixer-repair",
    })
    await sendMessage(requester, job.id, { text: "It smells of burning." })

    await pressText("1 unread message")

    expect(await screen.findByLabelText("Send message")).toBeOnTheScreen()
  })

  test("a match can be called first", async () => {
    const { job, vendor } = await createJob({ categorySlug: "boiler-repair" })
    const { device } = await openAsCoordinator("AssignVendor", {
      jobId: job.id,
    })

    await pressLabel(`Call ${vendor.name}`)

    expect(device.links.openUrl).toHaveBeenCalledWith("tel:+12125550142")
  })

  test("a corrected category lists that category's vendors", async () => {
    const { vendor } = await createVendor({ categorySlug: "juicer-repair" })
    await renderAssignment({ categorySlug: "mixer-repair" })

    await pressText("Change service")
    await chooseFromSheet("Juicer repair")

    expect(await screen.findByText(`Assign ${vendor.name}`)).toBeOnTheScreen()
  })

  test("a rejected reassignment leaves the job with its vendor", async () => {
    const { vendor } = await createVendor({ categorySlug: "awning-repair" })
    const { job, coordinator } = await renderAssignment({
      stage: "accepted",
      categorySlug: "awning-repair",
    })
    await pressText(`Assign ${vendor.name}`)
    await pressText("Not answering")
    await coordinator.api.patch(`/vendors/${vendor.id}`, { active: false })

    await pressText("Reassign job")

    await within(screen.getByTestId("sheet")).findByRole("alert")
    expect(await coordinator.api.get(`/jobs/${job.id}`)).toMatchObject({
      vendorId: job.vendorId,
    })
  })

  test("tax typed as a percentage is saved as a fraction", async () => {
    const { approver, location } = await renderAssignment({
      categorySlug: "safe-repair",
    })

    await pressText("Set tax")
    await fillFields({ "Tax rate": "8.875" })
    await pressText("Save tax rate")

    await waitUntilRemoved("Set tax")
    expect(await approver.api.get(`/locations/${location.id}`)).toMatchObject({
      taxRate: "0.08875",
    })
  })
})

test("returning to a tab shows an organisation that signed up meanwhile", async () => {
  await openAsCoordinator("Tabs", { screen: "Organisations" })
  const name = `Bistro ${createUuid()}`
  fireEvent.changeText(await screen.findByRole("searchbox"), name)
  await screen.findByText("No matches")
  await userEvent.press(screen.getByRole("tab", { name: "Account" }))
  await createRestaurant({ name })
  const now = jest
    .spyOn(Date, "now")
    .mockReturnValue(Date.now() + millisecondsInMinute)

  fireEvent.press(screen.getByRole("tab", { name: "Restaurants" }))
  now.mockRestore()

  expect(await screen.findByText(name)).toBeOnTheScreen()
})
