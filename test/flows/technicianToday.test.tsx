import { screen, waitFor } from "@testing-library/react-native"
import { addDays } from "date-fns/addDays"
import { differenceInMinutes } from "date-fns/differenceInMinutes"
import { createJob } from "test/api/jobs"
import {
  createTechnicianJob,
  createTechnicianVisit,
  sendArrivalEstimate,
  type TechnicianScenario,
} from "test/api/technicianVisits"
import { shiftJobTime } from "test/api/timeShift"
import {
  assignTechnician,
  createTechnician,
  createVendor,
} from "test/api/vendors"
import { setAppState } from "test/appState"
import { fillFields, pressLabel, pressText } from "test/interactions"
import { network } from "test/network"
import { renderApp } from "test/renderApp"
import { fetchJob, openJobRoute } from "test/vendorSteps"

const MINUTES_PER_DAY = 24 * 60
const ACCESS_NOTES = "Side door by the bins. Ask for Rosa."

function openToday({ technician }: TechnicianScenario) {
  return renderApp({ account: technician })
}

/** Picks `label` in the open sheet, and resolves to the earliest time of the tap. */
async function pickTravelTime(label: string) {
  const timeBeforeTap = new Date()
  await pressText(label)
  await screen.findByText(/^The restaurant expects you/)
  return timeBeforeTap
}

async function fetchTravelMinutes(scenario: TechnicianScenario, from: Date) {
  const { expectedArrivalAt } = await fetchJob(scenario)
  return differenceInMinutes(expectedArrivalAt!, from)
}

async function finishVisit() {
  await pressText("Finish visit")
  await fillFields({ "Work notes": "Replaced the drain assembly." })
  await pressText("Send visit report")
}

/** Moves the phone's date, and leaves its timers real. */
function advancePhoneDate(dayCount: number) {
  jest.useFakeTimers({
    now: addDays(new Date(), dayCount),
    advanceTimers: true,
    doNotFake: [
      "nextTick",
      "queueMicrotask",
      "setImmediate",
      "clearImmediate",
      "setInterval",
      "clearInterval",
      "setTimeout",
      "clearTimeout",
      "requestAnimationFrame",
      "cancelAnimationFrame",
      "performance",
      "hrtime",
    ],
  })
}

afterEach(() => jest.useRealTimers())

describe("the next visit", () => {
  test("shows the access notes", async () => {
    const scenario = await createTechnicianVisit()
    await scenario.approver.api.patch(`/locations/${scenario.location.id}`, {
      accessNotes: ACCESS_NOTES,
    })

    await openToday(scenario)

    expect(await screen.findByText(ACCESS_NOTES)).toBeOnTheScreen()
  })

  test("opens directions to the location", async () => {
    const scenario = await createTechnicianVisit()
    const { device } = await openToday(scenario)

    await pressText("Directions")

    expect(device.links.openUrl).toHaveBeenCalledWith(
      expect.stringContaining(encodeURIComponent(scenario.location.street))
    )
  })

  test("calls the location", async () => {
    const scenario = await createTechnicianVisit()
    await scenario.approver.api.patch(`/locations/${scenario.location.id}`, {
      phone: "+12125550177",
    })
    const { device } = await openToday(scenario)

    await pressText("Call")

    expect(device.links.openUrl).toHaveBeenCalledWith("tel:+12125550177")
  })

  test("is marked when it is an emergency", async () => {
    await openToday(
      await createTechnicianVisit({ request: { urgency: "emergency" } })
    )

    expect(await screen.findByText("Emergency")).toBeOnTheScreen()
  })

  test("stays when it was missed yesterday", async () => {
    const scenario = await createTechnicianVisit()
    await shiftJobTime(scenario.job.id, 26)

    await openToday(scenario)

    expect(await screen.findByText(/^Overdue/)).toBeOnTheScreen()
  })

  test("disappears when the office takes the job away", async () => {
    const scenario = await createTechnicianVisit()
    await openToday(scenario)
    await screen.findByText("On my way")
    await waitFor(() => expect(network.hasOpenSocket()).toBe(true))

    await assignTechnician(scenario, null)

    expect(await screen.findByText("No visits today")).toBeOnTheScreen()
  })

  test("starts without an estimate", async () => {
    const scenario = await createTechnicianVisit()
    await openToday(scenario)

    await pressText("Already there? Start visit")

    await waitFor(async () =>
      expect((await fetchJob(scenario)).status).toBe("in_progress")
    )
  })

  test("moves from On my way to Start visit to Finish visit to Done today", async () => {
    const scenario = await createTechnicianVisit()
    await openToday(scenario)

    await pressText("On my way")
    await pickTravelTime("15 min")
    await pressText("Start visit")
    await finishVisit()

    await screen.findByText("Done today")
    await waitFor(async () =>
      expect((await fetchJob(scenario)).nextStep).toBe("confirm_completion")
    )
  })
})

describe("an arrival estimate", () => {
  test("is sent with two taps", async () => {
    const scenario = await createTechnicianVisit()
    await openToday(scenario)

    await pressText("On my way")
    const tapTime = await pickTravelTime("30 min")

    expect(await fetchTravelMinutes(scenario, tapTime)).toBe(30)
  })

  test("can be updated once it is late", async () => {
    const scenario = await createTechnicianVisit()
    await sendArrivalEstimate(scenario, 15)
    await shiftJobTime(scenario.job.id, 1)
    await openToday(scenario)
    await screen.findByText("Running late")

    await pressText("Update arrival")
    await pickTravelTime("5 min")

    expect(await screen.findByText(/^Arrives about/)).toBeOnTheScreen()
  })

  test("replaces one whose response was lost", async () => {
    const scenario = await createTechnicianVisit()
    await openToday(scenario)
    network.loseNextResponse(/arrival-estimate/)
    await pressText("On my way")
    await pressText("15 min")
    await screen.findByText(/^Arrives about/)

    const tapTime = await pickTravelTime("1 h")

    expect(await fetchTravelMinutes(scenario, tapTime)).toBe(60)
  })

  test("is sent from the job's footer by the office", async () => {
    const scenario = await createTechnicianVisit()
    await openJobRoute(scenario)

    await pressText("On my way")
    const tapTime = await pickTravelTime("45 min")

    expect(await fetchTravelMinutes(scenario, tapTime)).toBe(45)
  })
})

describe("offline", () => {
  test("a finished visit shows that its report is saved", async () => {
    await openToday(await createTechnicianVisit())
    await screen.findByText("On my way")
    await pressText(/^#\d+$/)
    await screen.findByText("Messages")
    await pressLabel("Back")
    network.goOffline()

    await pressText("Start visit")
    await finishVisit()

    await screen.findByText("Done today")
    expect(
      screen.getByRole("button", { name: /Report saved on this phone/ })
    ).toBeOnTheScreen()
  })

  test("a visit whose job is not cached can be finished", async () => {
    const scenario = await createTechnicianVisit()
    const restoreRequests = network.failRequests(`GET /jobs/${scenario.job.id}`)
    await openToday(scenario)
    await screen.findByText("On my way")
    network.goOffline()
    restoreRequests()

    await pressText("Start visit")
    await finishVisit()
    await screen.findByText("Done today")
    network.goOnline()

    await screen.findByText("Visit report sent")
    expect((await fetchJob(scenario)).nextStep).toBe("confirm_completion")
  })

  test("a later day opens with that day's visit", async () => {
    const app = await openToday(
      await createTechnicianVisit({ delayMinutes: 3 * MINUTES_PER_DAY + 15 })
    )
    await screen.findByText("Coming week")
    setAppState("background")
    network.goOffline()

    advancePhoneDate(3)
    setAppState("active")
    await app.restart()

    expect(await screen.findByText("Start visit")).toBeOnTheScreen()
  })

  test("the day rolls over while the app stays open", async () => {
    await openToday(
      await createTechnicianVisit({ delayMinutes: 3 * MINUTES_PER_DAY + 15 })
    )
    await screen.findByText("Coming week")
    setAppState("background")
    network.goOffline()

    advancePhoneDate(3)
    setAppState("active")

    expect(await screen.findByText("Start visit")).toBeOnTheScreen()
  })
})

test("lists a job that waits for a quote", async () => {
  await openToday(await createTechnicianJob())

  expect(await screen.findByText("Send a quote")).toBeOnTheScreen()
})

test("leaves out a visit that a colleague made", async () => {
  const scenario = await createJob({ stage: "work_finished" })
  const technician = await createTechnician(scenario)
  await assignTechnician(scenario, technician)

  await openToday({ ...scenario, technician })

  expect(await screen.findByText("No visits today")).toBeOnTheScreen()
})

test("a failed load can be retried", async () => {
  const account = await createTechnician(await createVendor())
  network.holdSockets()
  const stopFailing = network.failRequests(/GET \/visits/)
  await renderApp({ account })
  await screen.findByText("Retry")
  stopFailing()

  await pressText("Retry")

  expect(await screen.findByText("No visits today")).toBeOnTheScreen()
})
