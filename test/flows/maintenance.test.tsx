import { screen, waitFor } from "@testing-library/react-native"
import {
  createHoodVendor,
  createPlan,
  createRecommendation,
  getLocalDate,
} from "test/api/maintenance"
import { createRestaurant } from "test/api/restaurants"
import { runScheduler } from "test/api/server"
import { setUpDedicatedServer } from "test/dedicatedServer"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { network } from "test/network"
import { renderApp, renderTab } from "test/renderApp"
import { SERVER_ERROR } from "test/requestPatterns"
import { sendRequest } from "test/requestSteps"
import { formatDate } from "utils/dateFormat"
import { addDaysToDate } from "utils/dates"

setUpDedicatedServer()

const TITLE = "Clean the duct"
const EMPTY_TITLE = "Nothing to recommend right now"

function openMaintenance(account, segment = "recommended") {
  return renderTab(account, "Maintenance", { segment })
}

async function openRecommendation(fields = {}) {
  const restaurant = await createRestaurant()
  const { approver } = restaurant
  const { id } = await createRecommendation(restaurant, fields)
  const app = await openMaintenance(approver)
  await screen.findByText(TITLE)
  return {
    app,
    approver,
    fetchRecommendation: () => approver.api.get(`/recommendations/${id}`),
  }
}

describe("plans", () => {
  test("acceptance check 10: the scheduler assigns a job 10 days ahead and advances the plan by 90 days", async () => {
    const restaurant = await createRestaurant()
    const nextDue = getLocalDate(restaurant, 10)
    const plan = await createPlan(restaurant, { everyDays: 90, nextDue })

    await runScheduler()
    await openMaintenance(restaurant.approver, "plans")
    await pressText("Hood cleaning")

    expect(
      await screen.findByText(`Planned for ${formatDate(nextDue)}`)
    ).toBeOnTheScreen()
    expect(
      screen.getByText(formatDate(addDaysToDate(nextDue, 90)))
    ).toBeOnTheScreen()
    const jobs = await restaurant.approver.api.get("/jobs")
    expect(jobs.results).toMatchObject([
      { status: "assigned", planId: plan.id },
    ])
  })

  test("the list shows a plan's next due date", async () => {
    const restaurant = await createRestaurant()
    await createPlan(restaurant, { nextDue: "2127-11-01" })

    await openMaintenance(restaurant.requester, "plans")

    expect(await screen.findByText("Next due Nov 1, 2127")).toBeOnTheScreen()
  })

  test("an approver pauses a plan", async () => {
    const restaurant = await createRestaurant()
    const { id: planId } = await createPlan(restaurant)
    await renderApp({
      account: restaurant.approver,
      route: "PlanDetail",
      params: { planId },
    })

    await pressText("Pause plan")
    await screen.findByText("Pause this plan?")
    await pressText("Pause plan")
    expect(await screen.findByText("Paused")).toBeOnTheScreen()
  })

  test("resuming an overdue plan asks for its next date", async () => {
    const restaurant = await createRestaurant()
    const { id: planId } = await createPlan(restaurant, {
      active: false,
      nextDue: getLocalDate(restaurant, -80),
    })
    await renderApp({
      account: restaurant.approver,
      route: "PlanDetail",
      params: { planId },
    })

    await pressLabel("Resume plan")
    await pressText(/^Resume on/)

    const expectedDate = formatDate(getLocalDate(restaurant, 7), "long")
    expect(await screen.findByText(expectedDate)).toBeOnTheScreen()
  })

  test("an approver ends a plan", async () => {
    const restaurant = await createRestaurant()
    const { id: planId } = await createPlan(restaurant)
    await renderApp({
      account: restaurant.approver,
      route: "PlanDetail",
      params: { planId },
    })

    await pressText("End plan")
    await screen.findByText("End this plan?")
    await pressText("End plan")

    expect(await screen.findByText("Ended")).toBeOnTheScreen()
  })
})

describe("recommendations", () => {
  test("acceptance check 12: Accept opens a pre-filled request and marks the recommendation accepted", async () => {
    const { fetchRecommendation } = await openRecommendation()

    await pressText("Accept")

    expect(await screen.findByLabelText("Description")).toHaveDisplayValue(
      /^Clean the duct\s+Grease is dripping/
    )
    expect(screen.getByText("Hood cleaning")).toBeOnTheScreen()
    expect((await fetchRecommendation()).status).toBe("accepted")
  })

  test("an accepted recommendation offers Finish request until its request is sent", async () => {
    const { app } = await openRecommendation()
    await pressText("Accept")
    await screen.findByLabelText("Description")
    app.goBack()

    await pressText("Finish request")
    await sendRequest()
    app.goBack()

    expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen()
  })

  test("Accept plan starts a plan on the confirmed date", async () => {
    const vendor = await createHoodVendor()
    await openRecommendation({ everyDays: 90, vendorId: vendor.id })

    await pressText("Accept plan")
    await pressText(/^Start plan on/)
    await pressLabel("View plan")

    expect(await screen.findByText("Every 90 days")).toBeOnTheScreen()
    expect(screen.getByText(vendor.name)).toBeOnTheScreen()
  })

  test("Undo restores a dismissed recommendation", async () => {
    await openRecommendation()
    await pressLabel(`Dismiss: ${TITLE}`)
    await screen.findByText(EMPTY_TITLE)

    await pressText("Undo")

    expect(await screen.findByText(TITLE)).toBeOnTheScreen()
  })

  test("a snoozed recommendation can be restored early", async () => {
    const { fetchRecommendation } = await openRecommendation()
    await pressText("Snooze 30 days")

    await pressText("Snoozed")
    await pressText("Bring back now")

    expect(await screen.findByText("Nothing is snoozed")).toBeOnTheScreen()
    expect((await fetchRecommendation()).status).toBe("open")
  })

  test("a failed decision shows the reason and keeps the card", async () => {
    await openRecommendation()
    network.failRequests(/\/decision$/)

    await pressText("Snooze 30 days")

    expect(await screen.findByText(SERVER_ERROR.message)).toBeOnTheScreen()
    expect(screen.getByText(TITLE)).toBeOnTheScreen()
  })

  test("decisions are disabled offline", async () => {
    await openRecommendation()

    network.goOffline()

    await waitFor(() =>
      expect(screen.getByLabelText(`Accept: ${TITLE}`)).toBeDisabled()
    )
  })

  test("a new recommendation appears on an owner's Home", async () => {
    const restaurant = await createRestaurant()
    await renderApp({ account: restaurant.approver })
    await screen.findByText("No jobs yet")

    await createRecommendation(restaurant)
    await pressText(TITLE)

    expect(await screen.findByLabelText(`Accept: ${TITLE}`)).toBeOnTheScreen()
  })

  test("a new recommendation is read-only for a requester", async () => {
    const restaurant = await createRestaurant()
    await createRecommendation(restaurant)

    await openMaintenance(restaurant.requester)

    expect(
      await screen.findByText("Waiting for an owner or manager to decide")
    ).toBeOnTheScreen()
    expect(screen.queryByText("Accept")).toBeNull()
  })
})

describe("the kitchen profile", () => {
  test("a café's profile has two required categories", async () => {
    await openMaintenance((await createRestaurant()).approver)

    await pressText("Kitchen profile")
    for (const answer of [
      "Light cooking",
      "Electricity only",
      "No hood",
      "No grease trap",
      "Not sure",
    ]) {
      await pressText(answer)
    }
    await pressText("Save profile")

    expect(
      await screen.findByText("0 of 2 required services up to date")
    ).toBeOnTheScreen()
  })
})

describe("the inspection record", () => {
  async function openRecord() {
    const restaurant = await createRestaurant()
    const app = await renderApp({
      account: restaurant.approver,
      route: "InspectionRecord",
      params: { locationId: restaurant.location.id },
    })
    return { device: app.device, today: getLocalDate(restaurant, 0) }
  }

  async function fillHoodService(date) {
    await pressText("Hood cleaning")
    await pressText("Add a record")
    await pressLabel("Date done")
    await pressLabel(formatDate(date, "full"))
    await fillFields({ "Company that did it": "Mott Street Hoods" })
  }

  test("an external service is listed with its PDF", async () => {
    const { device, today } = await openRecord()
    device.files.pickDocument.mockResolvedValue(
      device.createFile("hood.pdf", "application/pdf", "%PDF-1.4\n%%EOF")
    )

    await fillHoodService(today)
    await pressText("Attach a PDF")
    await screen.findByText("hood.pdf")
    await pressText("Add to the record")

    expect(await screen.findByText("Up to date")).toBeOnTheScreen()
    expect(screen.getByText("Certificate")).toBeOnTheScreen()
  })

  test("a mistaken entry can be removed", async () => {
    const { today } = await openRecord()
    await fillHoodService(today)
    await pressText("Add to the record")

    await pressLabel(/^Remove the visit/)
    await pressText("Remove")

    expect(await screen.findByText("No record")).toBeOnTheScreen()
  })

  test("one tap shares the PDF", async () => {
    const { device } = await openRecord()

    await pressText("Share PDF")

    expect(await device.waitForSharedFile()).toMatchObject({
      name: "Inspection-record-Downtown.pdf",
    })
  })
})
