import { fireEvent, screen } from "@testing-library/react-native"
import { advanceJob, createJob } from "test/api/jobs"
import { saveWoodFiredProfile } from "test/api/maintenance"
import { createLocation, createRestaurant } from "test/api/restaurants"
import { openAsCoordinator } from "test/coordinatorSteps"
import { pressLabel, pressText, waitUntilRemoved } from "test/interactions"
import { renderApp, renderTab } from "test/renderApp"

function getRowPattern({ job }) {
  return new RegExp(`#${job.jobNumber}`)
}

async function chooseFilter(chipLabel, optionName) {
  await pressText(chipLabel)
  fireEvent.press(await screen.findByRole("radio", { name: optionName }))
}

describe("rows", () => {
  test("a vendor's row has the problem, number, location and age", async () => {
    const { job, location, vendorUser } = await createJob({ stage: "quoted" })

    await renderApp({ account: vendorUser })

    expect(await screen.findByText(job.description)).toBeOnTheScreen()
    expect(screen.getByText(getRowPattern({ job }))).toHaveTextContent(
      `#${job.jobNumber} · ${job.organisationName} · ${location.name} · just now`
    )
  })

  test("a coordinator's row has the restaurant and its address", async () => {
    const { job, location } = await createJob()

    await openAsCoordinator("FilteredJobs", {
      title: "Results",
      filters: { search: `#${job.jobNumber}` },
    })

    expect(await screen.findByText(getRowPattern({ job }))).toHaveTextContent(
      `${job.organisationName} · ${location.street}`,
      { exact: false }
    )
  })

  test("a row omits the status in its list's title", async () => {
    const scenario = await createJob({ stage: "quoted" })

    await renderApp({
      account: scenario.approver,
      route: "FilteredJobs",
      params: {
        title: "Quote ready",
        filters: { nextStep: ["approve_quote"] },
      },
    })
    await screen.findByText(getRowPattern(scenario))

    expect(screen.getAllByText("Quote ready")).toHaveLength(1)
  })
})

describe("Jobs", () => {
  test("the status filter removes jobs at other stages", async () => {
    const quoted = await createJob({ stage: "quoted" })
    const submitted = await createJob({ restaurant: quoted })
    await renderTab(quoted.approver, "Jobs")
    await screen.findByText(getRowPattern(submitted))

    await chooseFilter("Any status", "Quote to approve")

    expect(await screen.findByText(getRowPattern(quoted))).toBeOnTheScreen()
    expect(screen.queryByText(getRowPattern(submitted))).toBeNull()
  })

  test("the urgency filter removes jobs of other urgencies", async () => {
    const emergency = await createJob({ request: { urgency: "emergency" } })
    const flexible = await createJob({
      restaurant: emergency,
      request: { urgency: "flexible" },
    })
    await renderTab(emergency.approver, "Jobs")
    await screen.findByText(getRowPattern(flexible))

    await chooseFilter("Any urgency", "Emergency")

    expect(await screen.findByText(getRowPattern(emergency))).toBeOnTheScreen()
    expect(screen.queryByText(getRowPattern(flexible))).toBeNull()
  })

  test("opening Past clears a status of Current", async () => {
    const scenario = await createJob()
    await advanceJob(scenario, "cancelled")
    await renderTab(scenario.approver, "Jobs")
    await chooseFilter("Any status", "Quote to approve")

    await pressText("Past")

    expect(await screen.findByText(getRowPattern(scenario))).toBeOnTheScreen()
  })

  test("See all keeps Home's location", async () => {
    const other = await createJob()
    const location = await createLocation(other, "Astoria")
    const selected = await createJob({ restaurant: { ...other, location } })
    await renderApp({ account: other.approver })
    await screen.findByText(getRowPattern(other))
    await chooseFilter("All locations", /Astoria/)
    await waitUntilRemoved(getRowPattern(other))

    await pressText("See all")

    await screen.findByText("Any status")
    expect(await screen.findByText(getRowPattern(selected))).toBeOnTheScreen()
    expect(screen.queryByText(getRowPattern(other))).toBeNull()
  })
})

describe("a restaurant's page", () => {
  test("a coordinator calls a member", async () => {
    const { approver, location } = await createRestaurant()
    await approver.api.patch("/me", { name: "Dana", phone: "+12125550142" })
    const { device } = await openAsCoordinator("OrganisationDetail", {
      orgId: location.orgId,
    })

    await pressLabel("Call Dana")

    expect(device.links.openUrl).toHaveBeenCalledWith("tel:+12125550142")
  })

  test("a location's maintenance names the restaurant and its address", async () => {
    const { job, location } = await createJob()
    await openAsCoordinator("OrganisationDetail", { orgId: location.orgId })

    await pressText(location.name)
    await pressText("Maintenance")

    expect(
      await screen.findByText(
        `${job.organisationName} · ${location.street}, ${location.city}`
      )
    ).toBeOnTheScreen()
  })
})

test("a group's last row, Something else, selects its general category", async () => {
  const { requester } = await createRestaurant()
  await renderApp({ account: requester, route: "RequestService" })
  await pressText("Kitchen equipment")
  await screen.findByText("Mixer repair")
  const lastRow = screen.getAllByText(/ repair$|^Something else$/).at(-1)
  expect(lastRow).toHaveTextContent("Something else")

  fireEvent.press(lastRow)

  expect(
    await screen.findByRole("heading", { name: "Equipment repair" })
  ).toBeOnTheScreen()
})

test("a kitchen profile shows its due services before the expert's review", async () => {
  const restaurant = await createRestaurant()
  await saveWoodFiredProfile(restaurant)

  await renderTab(restaurant.approver, "Maintenance")

  expect(await screen.findByText("Hood cleaning")).toBeOnTheScreen()
  expect(
    screen.getByText("An expert is preparing your recommendations")
  ).toBeOnTheScreen()
})
