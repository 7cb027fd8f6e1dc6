import { screen } from "@testing-library/react-native"
import { getCategory } from "test/api/categories"
import { createServiceArea } from "test/api/emergencies"
import { createJob } from "test/api/jobs"
import { runScheduler } from "test/api/server"
import { shiftJobTime } from "test/api/timeShift"
import { setUpDedicatedServer } from "test/dedicatedServer"
import { fillFields, pressText } from "test/interactions"
import { chooseMenuItem, openJob, submitReason } from "test/jobDetailSteps"
import { network } from "test/network"
import { renderApp } from "test/renderApp"
import { listJobs, sendRequest, typeDescription } from "test/requestSteps"
import { fetchJob } from "test/vendorSteps"

setUpDedicatedServer()

async function fillEmergencyRequest(requester) {
  const params = { categoryId: (await getCategory()).id }
  await renderApp({ account: requester, route: "RequestService", params })
  await typeDescription("The floor drain is backing up into the kitchen.")
  await pressText("Emergency")
}

async function runSchedulerAfter(jobId, { minutes }) {
  await shiftJobTime(jobId, minutes / 60)
  await runScheduler()
}

async function getAssignedVendorApi({ restaurant, vendors }) {
  const [{ vendorId }] = await listJobs(restaurant.requester)
  return vendors.find(({ vendor }) => vendor.id === vendorId).vendorUser.api
}

test("an emergency is booked with no coordinator or approver, past a rejection and a timeout", async () => {
  const area = await createServiceArea(3)
  const { approver, requester } = area.restaurant
  await approver.api.patch("/organisation", { emergencyApprovalLimit: "300" })
  await fillEmergencyRequest(requester)
  await sendRequest()
  await screen.findByText("No quote yet")
  await screen.findByText("We're sending it to a vendor")
  const [{ id: jobId }] = await listJobs(requester)

  await runSchedulerAfter(jobId, { minutes: 2 })
  const firstVendorApi = await getAssignedVendorApi(area)
  await firstVendorApi.post(`/jobs/${jobId}/assignment/decision`, {
    decision: "reject",
    reason: "No technician tonight",
  })
  await screen.findByText(/turned it down$/)

  await runSchedulerAfter(jobId, { minutes: 1 })
  await runSchedulerAfter(jobId, { minutes: 60 })
  await screen.findByText(/didn't answer in time$/)

  await runSchedulerAfter(jobId, { minutes: 1 })
  const thirdVendorApi = await getAssignedVendorApi(area)
  const options = await thirdVendorApi.get(`/jobs/${jobId}/call-out`)
  const { arrivalWindow } = options.results[0]
  await thirdVendorApi.post(`/jobs/${jobId}/call-out`, { arrivalWindow })

  expect(await screen.findByText("Visit booked")).toBeOnTheScreen()
  expect(
    screen.getByText(/^Approved in advance by Maya Chen/)
  ).toBeOnTheScreen()
  const { events } = await requester.api.get(`/jobs/${jobId}`)
  expect(new Set(events.map((event) => event.actorRole))).toEqual(
    new Set(["requester", "vendor", null])
  )
})

test("the open job offers a requester another vendor after 15 minutes", async () => {
  const { restaurant } = await createServiceArea(0)
  const request = { urgency: "emergency" }
  const scenario = await createJob({ stage: "assigned", restaurant, request })
  await openJob(scenario, scenario.requester)

  await runSchedulerAfter(scenario.job.id, { minutes: 15 })
  await pressText("Ask for another vendor")
  await submitReason("Nobody picks up", "Find another vendor")

  expect(
    await screen.findByText("You asked for another vendor")
  ).toBeOnTheScreen()
})

test("an owner asks for another vendor from a quoted job's menu", async () => {
  const scenario = await createJob({ stage: "quoted" })
  await openJob(scenario, scenario.approver)

  await chooseMenuItem("Ask for another vendor")
  await submitReason("Too expensive", "Find another vendor")

  await screen.findByText("A coordinator is choosing a vendor")
  expect(await fetchJob(scenario)).toMatchObject({
    returnReason: "requested",
    returnNote: "Too expensive",
  })
})

describe("an area without a vendor", () => {
  test("the form warns before Send, and still sends", async () => {
    const { requester } = (await createServiceArea(0)).restaurant
    await fillEmergencyRequest(requester)
    await screen.findByText(/^No vendor serves \d{5}/)

    await sendRequest()

    expect(await screen.findByText(/^No local vendor yet/)).toBeOnTheScreen()
  })

  test("Send does not wait for the coverage check", async () => {
    const { requester, location } = (await createServiceArea(0)).restaurant
    const category = await getCategory()
    network.holdRequests(
      `GET /locations/${location.id}/coverage/${category.id}`
    )
    await fillEmergencyRequest(requester)

    await sendRequest()

    expect(await listJobs(requester)).toHaveLength(1)
  })
})

describe("the emergency limit", () => {
  test("the suggestion is the local price of a night call-out", async () => {
    const { approver } = (await createServiceArea(1)).restaurant
    await renderApp({ account: approver, route: "EmergencyLimit" })

    await pressText("Use $200")
    await pressText("Save")

    await screen.findByText("Changes saved")
    expect(await approver.api.get("/organisation")).toMatchObject({
      emergencyApprovalLimit: "200.00",
    })
  })

  test("clearing it shows as Off in the change log", async () => {
    const { approver } = (await createServiceArea(0)).restaurant
    await approver.api.patch("/organisation", { emergencyApprovalLimit: "300" })
    const app = await renderApp({ account: approver, route: "EmergencyLimit" })
    await screen.findByDisplayValue("300")

    await fillFields({ "Approve emergencies up to": "" })
    await pressText("Save")
    await screen.findByText("Changes saved")
    app.navigate("ChangeLog")

    expect(await screen.findByText(/\$300.*Off$/)).toBeOnTheScreen()
  })
})
