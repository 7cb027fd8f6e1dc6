import { screen, waitFor } from "@testing-library/react-native"
import { createManager } from "test/api/members"
import { createLocation, createRestaurant } from "test/api/restaurants"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { network } from "test/network"
import { renderApp, renderTab } from "test/renderApp"
import { listJobs } from "test/requestSteps"

const EQUIPMENT_LISTS = /^GET \/equipment(\/warnings)?$/
const LIST_SEARCH_LABEL = "Search by name, area or serial"

let group

/** Creates the location `name`, with `count` fryers under warranty. */
async function createStockedLocation(restaurant, name, count) {
  const location = await createLocation(restaurant, name)
  const rows = Array.from(
    { length: count },
    (_, index) => `${name} fryer ${index + 1},Fryers,2099-03-01`
  )
  const csv = ["Name,Category,Warranty ends on", ...rows].join("\n")
  const body = new FormData()
  body.append("locationId", location.id)
  body.append("file", new File([csv], "equipment.csv"))
  await restaurant.approver.api.post("/equipment/import", body)
  return location
}

/** Returns an array that gains each response to `account`'s requests for `pattern`. */
function recordResponses(account = group.approver, pattern = EQUIPMENT_LISTS) {
  const responses: { body: unknown; byteCount: number }[] = []
  network.interceptRequests(pattern, async (request) => {
    const { pathname, search } = new URL(request.url)
    const body = await account.api.get(pathname + search)
    responses.push({ body, byteCount: Buffer.byteLength(JSON.stringify(body)) })
    return Response.json(body)
  })
  return responses
}

async function restartOffline(app) {
  network.goOffline()
  await app.restart()
}

/** Opens a request at Harbor as the owner, and launches again without a connection. */
async function launchOfflineAfterHarbor() {
  const app = await renderApp({
    account: group.approver,
    route: "RequestService",
  })
  await pressText("Harbor")
  await screen.findByText("Harbor fryer 1")
  await restartOffline(app)
  return app
}

async function queueFryerRequest() {
  await fillFields({ "Search equipment or services": "fryer" })
  await pressText("Fryer repair")
  await pressText("Not heating")
  await pressText(/^Send request/)
  await screen.findByText("Nobody has received this yet")
}

// Airport alone exceeds the equipment that the app loads as one list.
beforeAll(async () => {
  const restaurant = await createRestaurant()
  const harbor = await createStockedLocation(restaurant, "Harbor", 3)
  const airport = await createStockedLocation(restaurant, "Airport", 601)
  group = { ...restaurant, harbor, airport }
})

describe("loading", () => {
  test("an owner's launch and equipment list load no equipment", async () => {
    await renderTab(group.approver, "Maintenance", { segment: "equipment" })

    await screen.findByText("601 units")

    expect(network.countRequests(EQUIPMENT_LISTS)).toBe(0)
  })

  test("a location's row loads only that location's equipment", async () => {
    const responses = recordResponses()
    await renderTab(group.approver, "Maintenance", { segment: "equipment" })

    await pressText("3 units")

    await screen.findAllByText("Under warranty")
    expect(responses).toHaveLength(2)
    for (const { byteCount } of responses) expect(byteCount).toBeLessThan(2000)
  })

  test("a search of all locations loads only its matches", async () => {
    const responses = recordResponses()
    await renderTab(group.approver, "Maintenance", { segment: "equipment" })
    await screen.findByText("601 units")

    await fillFields({ [LIST_SEARCH_LABEL]: "fryer 577" })

    await screen.findByText("Under warranty")
    expect(screen.getByText("Airport fryer 577")).toBeOnTheScreen()
    expect(responses).toHaveLength(2)
    for (const { byteCount } of responses) expect(byteCount).toBeLessThan(1000)
  })

  test("a new job reloads only the warnings of its equipment", async () => {
    const { api } = group.approver
    const { results } = await api.get("/equipment?search=harbor+fryer+2")
    const { id: equipmentId, locationId, categoryId } = results[0]
    await renderTab(group.approver, "Maintenance", { segment: "equipment" })
    await pressText("3 units")
    await screen.findAllByText("Under warranty")
    await waitFor(() => expect(network.hasOpenSocket()).toBe(true))
    const responses = recordResponses()

    await api.post("/jobs", {
      locationId,
      categoryId,
      equipmentId,
      description: "It does not heat.",
      urgency: "flexible",
    })

    await screen.findByText("Open job")
    expect(responses).toMatchObject([{ body: { results: [{ equipmentId }] } }])
  })
})

describe("offline after a restart", () => {
  test("the request form lists the equipment of a recent location", async () => {
    const app = await launchOfflineAfterHarbor()
    app.navigate("RequestService")

    await pressText("Harbor")

    expect(await screen.findByText("Harbor fryer 1")).toBeOnTheScreen()
  })

  test("the request form lists the equipment of the user's own location", async () => {
    const locationIds = [group.harbor.id]
    const account = await createManager(group, { locationIds })
    const responses = recordResponses(account, /^GET \/(equipment|categories)$/)
    const app = await renderApp({ account })
    await waitFor(() => expect(responses).toHaveLength(2))
    await screen.findByLabelText("Scan a label")
    await restartOffline(app)

    app.navigate("RequestService")

    expect(await screen.findByText("Harbor fryer 1")).toBeOnTheScreen()
  })

  test("another location's request can be queued without its equipment", async () => {
    const app = await launchOfflineAfterHarbor()
    app.navigate("RequestService")

    await pressText("Airport")

    expect(
      await screen.findByText(/This location's equipment needs a connection/)
    ).toBeOnTheScreen()
    await queueFryerRequest()
  })

  test("the label of uncached equipment attaches it on delivery", async () => {
    const { results } = await group.approver.api.get(
      "/equipment?search=fryer+577"
    )
    const equipmentId = results[0].id
    const { device } = await launchOfflineAfterHarbor()
    await pressLabel("Scan a label")
    await device.scanCode(`pilotlight://equipment/${equipmentId}/request`)
    await pressText("Airport")
    await queueFryerRequest()

    network.goOnline()

    await screen.findByText("Request sent")
    expect(await listJobs(group.approver)).toContainEqual(
      expect.objectContaining({ equipmentId })
    )
  })
})
