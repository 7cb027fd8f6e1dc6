import { fireEvent, screen, within } from "@testing-library/react-native"
import { advanceJob, createJob } from "test/api/jobs"
import { createLocation } from "test/api/restaurants"
import { pressText, waitUntilRemoved } from "test/interactions"
import { network } from "test/network"
import { renderApp, renderTab } from "test/renderApp"

function getRowPattern({ job }) {
  return new RegExp(`#${job.jobNumber}`)
}

async function chooseLocation(name) {
  fireEvent.press(await screen.findByText("All locations"))
  fireEvent.press(
    await within(await screen.findByTestId("sheet")).findByText(name)
  )
}

test("an approver reaches a quote's Approve button in one tap from Home", async () => {
  const { approver } = await createJob({ stage: "quoted" })
  await renderApp({ account: approver })

  fireEvent.press(await screen.findByText("Quote to approve"))

  expect(await screen.findByText("Approve $500.00")).toBeOnTheScreen()
})

test("a tile for several quotes opens their list", async () => {
  const first = await createJob({ stage: "quoted" })
  const second = await createJob({
    stage: "quoted",
    restaurant: first,
    vendor: first,
  })
  await renderApp({ account: first.approver })

  fireEvent.press(await screen.findByText("$1,000.00"))

  expect(await screen.findByText(getRowPattern(second))).toBeOnTheScreen()
})

test("a requester's Home shows only what a requester can decide", async () => {
  const scenario = await createJob({ stage: "slots_proposed" })
  await createJob({ stage: "quoted", restaurant: scenario, vendor: scenario })

  await renderApp({ account: scenario.requester })

  expect(await screen.findByText("Visit time to pick")).toBeOnTheScreen()
  expect(screen.queryByText("Quote to approve")).toBeNull()
})

test("the chosen location is remembered after a restart", async () => {
  const scenario = await createJob()
  await createLocation(scenario, "Uptown")
  const app = await renderApp({ account: scenario.approver })
  await chooseLocation("Uptown")
  await screen.findByText("No jobs yet")

  await app.restart()

  expect(await screen.findByLabelText("Location: Uptown")).toBeOnTheScreen()
})

test("a late profile response keeps the chosen location", async () => {
  const scenario = await createJob()
  await createLocation(scenario, "Uptown")
  const releaseProfile = network.holdRequests("GET /me")
  const app = await renderApp({ account: scenario.approver })
  await chooseLocation("Uptown")

  await scenario.approver.api.patch("/me", { name: "Maya Lopez" })
  releaseProfile()
  app.navigate("Tabs", { screen: "Account" })
  await screen.findByText("Maya Lopez")
  app.navigate("Tabs", { screen: "Home" })

  expect(await screen.findByLabelText("Location: Uptown")).toBeOnTheScreen()
})

test("a cold start renders Home before any response", async () => {
  const { approver } = await createJob()
  const app = await renderApp({ account: approver })
  await screen.findByText("Finding a vendor · 1")

  network.holdRequests(/^GET /)
  await app.restart()

  expect(await screen.findByText("Finding a vendor · 1")).toBeOnTheScreen()
})

test("a job opened from a list has its content in the first frame", async () => {
  const scenario = await createJob()
  network.holdRequests(`GET /jobs/${scenario.job.id}`)
  await renderTab(scenario.approver, "Jobs")

  fireEvent.press(await screen.findByText(getRowPattern(scenario)))

  expect(screen.getByText("Your request is with Pilotlight")).toBeOnTheScreen()
})

test("a search lists only the matching jobs", async () => {
  const otherScenario = await createJob()
  const match = await createJob({
    restaurant: otherScenario,
    vendor: otherScenario,
    request: { description: "The café tap drips all night." },
  })
  await renderTab(otherScenario.approver, "Jobs")
  await screen.findByText(getRowPattern(otherScenario))

  fireEvent.changeText(screen.getByRole("searchbox"), "CAFE")

  await waitUntilRemoved(getRowPattern(otherScenario))
  expect(await screen.findByText(getRowPattern(match))).toBeOnTheScreen()
})

test("clearing a filter that matches nothing restores the list", async () => {
  const scenario = await createJob()
  await createLocation(scenario, "Uptown")
  await renderTab(scenario.approver, "Jobs")
  await chooseLocation("Uptown")

  fireEvent.press(await screen.findByText("Clear filters"))

  expect(await screen.findByText(getRowPattern(scenario))).toBeOnTheScreen()
})

test("an archived location can be the filter", async () => {
  const scenario = await createJob({ stage: "submitted" })
  const { id } = await createLocation(scenario, "Pier")
  await scenario.approver.api.patch(`/locations/${id}`, { isArchived: true })
  await renderTab(scenario.approver, "Jobs")
  await screen.findByText(getRowPattern(scenario))

  await chooseLocation("Pier")

  expect(await screen.findByText("Clear filters")).toBeOnTheScreen()
})

test("a group filter finds the jobs of each of its categories", async () => {
  const drain = await createJob({
    stage: "submitted",
    categorySlug: "drain-clearing",
  })
  const hood = await createJob({
    stage: "submitted",
    categorySlug: "hood-cleaning",
    restaurant: drain,
  })
  await renderTab(drain.approver, "Jobs")
  await screen.findByText(getRowPattern(hood))

  await pressText("All services")
  fireEvent.press(await screen.findByRole("radio", { name: /^Plumbing/ }))

  expect(await screen.findByText(getRowPattern(drain))).toBeOnTheScreen()
  expect(screen.queryByText(getRowPattern(hood))).toBeNull()
})

test("a job that someone else cancels moves from Current to Past", async () => {
  const scenario = await createJob()
  await renderTab(scenario.requester, "Jobs")
  await screen.findByText(getRowPattern(scenario))

  await advanceJob(scenario, "cancelled")
  await screen.findByText("No open jobs")
  fireEvent.press(screen.getByText("Past"))

  expect(await screen.findByText("Canceled")).toBeOnTheScreen()
})
