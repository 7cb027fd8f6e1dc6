import {
  fireEvent,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native"
import { QUERY_CACHE_KEY } from "services/storage/queryPersister"
import { storage } from "services/storage/storage"
import type { Account } from "test/api/accounts"
import { getCategory } from "test/api/categories"
import { changeAccess, createManager } from "test/api/members"
import {
  createEquipment,
  createLocation,
  createRestaurant,
  type Restaurant,
} from "test/api/restaurants"
import { fillFields, pressText, waitUntilRemoved } from "test/interactions"
import { chooseMenuItem } from "test/jobDetailSteps"
import { network } from "test/network"
import { renderApp, type RenderedApp } from "test/renderApp"
import { listJobs, sendRequest, typeDescription } from "test/requestSteps"

const KEPT_PROBLEM = "The prep sink leaks."
const LOST_PROBLEM = "The bar drain is blocked."
const NEW_PROBLEM = "No hot water."
const REVOCATION_REASON = /^You no longer have access to Astoria/

let restaurant: Restaurant
let astoria: Restaurant["location"]
let manager: Account
let categoryId: string
let lostJob: { id: string }

beforeEach(async () => {
  restaurant = await createRestaurant()
  astoria = await createLocation(restaurant, "Astoria")
  manager = await createManager(restaurant)
  categoryId = (await getCategory()).id
  await requestJob(restaurant.location.id, KEPT_PROBLEM)
  lostJob = await requestJob(astoria.id, LOST_PROBLEM)
})

function requestJob(locationId: string, description: string) {
  const body = { locationId, categoryId, description, urgency: "flexible" }
  return restaurant.requester.api.post<{ id: string }>("/jobs", body)
}

async function launchApp() {
  const app = await renderApp({ account: manager })
  await screen.findByText(LOST_PROBLEM)
  await waitFor(() => expect(network.hasOpenSocket()).toBe(true))
  return app
}

function revokeAstoria() {
  return changeAccess(restaurant, manager, {
    locationIds: [restaurant.location.id],
  })
}

function waitForStoredUser(expectedText: string) {
  return waitFor(() =>
    expect(storage.getString("session.v1.user")).toContain(expectedText)
  )
}

async function lowerLimit() {
  await changeAccess(restaurant, manager, { spendingLimit: "750.00" })
  await waitForStoredUser("750.00")
}

async function selectAstoria() {
  await pressText("All locations")
  const sheet = await screen.findByTestId("sheet")
  fireEvent.press(await within(sheet).findByText("Astoria"))
  await waitUntilRemoved(KEPT_PROBLEM)
}

describe("taking a location away", () => {
  test("removes its jobs from Home", async () => {
    await launchApp()

    await revokeAstoria()

    await waitUntilRemoved(LOST_PROBLEM)
    await screen.findByText(KEPT_PROBLEM)
    expect(screen.queryByText(LOST_PROBLEM)).toBeNull()
  })

  test("removes its open job from the screen and the offline cache", async () => {
    const app = await launchApp()
    app.navigate("JobDetail", { jobId: lostJob.id })
    await screen.findByText("Messages")

    await revokeAstoria()
    await screen.findByText("This job isn't available")
    app.goBack()
    // Home shows its old rows until the reload, and those are never stored.
    await waitUntilRemoved(LOST_PROBLEM)
    await screen.findByText(KEPT_PROBLEM)
    network.goOffline()
    await app.restart()

    await screen.findByText(KEPT_PROBLEM)
    expect(storage.getString(QUERY_CACHE_KEY)).not.toContain(LOST_PROBLEM)
  })

  test("removes its jobs from Home when the reload fails", async () => {
    await launchApp()
    network.failRequests("GET /home")
    network.failRequests("GET /jobs")

    await revokeAstoria()

    await waitUntilRemoved(LOST_PROBLEM)
    expect(screen.queryByText(LOST_PROBLEM)).toBeNull()
  })

  test("stores none of its jobs while the reload is pending", async () => {
    await launchApp()
    network.holdRequests("GET /home")
    network.holdRequests("GET /jobs")

    await revokeAstoria()
    await waitForStoredUser(restaurant.location.id)
    screen.unmount()

    expect(storage.getString(QUERY_CACHE_KEY)).not.toContain(LOST_PROBLEM)
  })

  test("removes equipment that opened from a cached list", async () => {
    const { id } = await createEquipment(restaurant, {
      locationId: astoria.id,
      label: "Bar sink",
    })
    const app = await launchApp()
    app.navigate("LocationDetail", { locationId: astoria.id })
    await screen.findByText("Bar sink")
    app.navigate("EquipmentDetail", { equipmentId: id })

    await revokeAstoria()
    await screen.findAllByText(/no longer have access/)
    screen.unmount()

    expect(storage.getString(QUERY_CACHE_KEY)).not.toContain("Bar sink")
  })

  test("clears it as the selected location", async () => {
    await launchApp()
    await selectAstoria()

    await revokeAstoria()

    await screen.findByText(KEPT_PROBLEM)
    expect(storage.getString("persist:store")).not.toContain(astoria.id)
  })

  test("clears it from the filters of Jobs", async () => {
    const app = await launchApp()
    app.navigate("Tabs", { screen: "Jobs" })
    await screen.findByText(KEPT_PROBLEM)
    await selectAstoria()

    await revokeAstoria()

    await screen.findByText(KEPT_PROBLEM)
    expect(screen.queryByText(/Astoria/)).toBeNull()
  })
})

describe("a request queued for a location that is then taken away", () => {
  let app: RenderedApp

  beforeEach(async () => {
    app = await launchApp()
    app.navigate("RequestService", { locationId: astoria.id, categoryId })
    await typeDescription(NEW_PROBLEM)
    network.goOffline()
    await pressText(/^Send request/)
    await screen.findByText("Offline · 1 request will send later")
    app.navigate("Tabs")
    await revokeAstoria()
    network.goOnline()
    await screen.findByText(REVOCATION_REASON)
  })

  test("is kept with the reason after a restart", async () => {
    await app.restart()

    expect(await screen.findByText(REVOCATION_REASON)).toBeOnTheScreen()
  })

  test("can be sent for another location", async () => {
    await waitUntilRemoved(LOST_PROBLEM)
    await pressText("Edit")
    await pressText("Downtown")
    await sendRequest()

    expect(await listJobs(manager)).toMatchObject([
      { description: NEW_PROBLEM, locationName: "Downtown" },
      { description: KEPT_PROBLEM },
    ])
  })
})

test("a change of access keeps the text of an open request", async () => {
  const app = await launchApp()
  app.navigate("RequestService", { locationId: astoria.id, categoryId })
  await typeDescription(NEW_PROBLEM)

  await revokeAstoria()
  await pressText("Downtown")

  expect(await screen.findByLabelText("Description")).toHaveDisplayValue(
    NEW_PROBLEM
  )
})

test("a change of the limit keeps the text of an open edit form", async () => {
  const app = await launchApp()
  app.navigate("LocationDetail", { locationId: astoria.id })
  await pressText("Edit")
  await fillFields({ "Access notes": "Ring twice." })

  await lowerLimit()

  expect(await screen.findByDisplayValue("Ring twice.")).toBeOnTheScreen()
})

test("a change of the limit keeps the text of a job's reason sheet", async () => {
  const app = await launchApp()
  app.navigate("JobDetail", { jobId: lostJob.id })
  await chooseMenuItem("Cancel job")
  await fillFields({ Reason: "It drains again." })

  await lowerLimit()

  expect(await screen.findByDisplayValue("It drains again.")).toBeOnTheScreen()
})

test("a manager who becomes staff loses the open screen and the Payments tab", async () => {
  const app = await launchApp()
  app.navigate("Locations")
  await screen.findAllByText("12 Mercer Street, New York")

  await changeAccess(restaurant, manager, { role: "requester" })

  await screen.findByRole("tab", { name: "Home" })
  expect(screen.queryByRole("tab", { name: "Payments" })).toBeNull()
})
