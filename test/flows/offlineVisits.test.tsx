import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import en from "locales/en"
import { QUERY_CACHE_KEY } from "services/storage/queryPersister"
import { storage } from "services/storage/storage"
import { createFryer, createFryerJob } from "test/api/equipment"
import { createJob, type JobScenario } from "test/api/jobs"
import {
  assignTechnician,
  createTechnician,
  createVendor,
} from "test/api/vendors"
import {
  fillFields,
  pressLabel,
  pressText,
  waitUntilRemoved,
} from "test/interactions"
import { network } from "test/network"
import { renderApp, type RenderedApp } from "test/renderApp"
import { REJECTION } from "test/requestPatterns"
import { fetchJob, openJobRoute, sendVisitReport } from "test/vendorSteps"
import { formatDate } from "utils/dateFormat"
import { getToday } from "utils/dates"

const NOTE = "Replaced the drain trap."
const POST_FINISH = /visit\/finish$/

let scenario: JobScenario
let app: RenderedApp

async function openAsTechnician(stage: "scheduled" | "in_progress") {
  scenario = await createJob({ stage })
  const technician = await createTechnician(scenario)
  await assignTechnician(scenario, technician)
  app = await openJobRoute(scenario, "JobDetail", technician)
  await screen.findByText(scenario.job.description)
  await screen.findByLabelText("More actions")
}

async function startVisit() {
  await pressText("Start visit")
  await pressText("Start now")
  await waitUntilRemoved("Start now")
}

async function writeReport() {
  await pressText("Finish visit")
  await fillFields({ "Work notes": NOTE })
  await pressLabel("Add a photo")
  await pressText("Choose from library")
  await screen.findByText("1 of 6 photos")
}

async function startAndFinishVisit() {
  await startVisit()
  await writeReport()
  await pressText("Send visit report")
  await waitUntilRemoved("Send visit report")
}

async function reconnectAndFetchVisits() {
  network.goOnline()
  await screen.findByText("Visit report sent")
  return (await fetchJob(scenario)).appointments
}

function cancelJob() {
  return scenario.approver.api.post(`/jobs/${scenario.job.id}/cancellation`, {
    reason: "We fixed it ourselves.",
  })
}

async function assignOtherTechnician() {
  await assignTechnician(scenario, await createTechnician(scenario, "Ana Ruiz"))
}

async function assignOtherVendor() {
  const { vendor } = await createVendor()
  const { coordinator, job } = scenario
  await coordinator.api.post(`/jobs/${job.id}/assignment/replacement`, {
    vendorId: vendor.id,
    reason: "Not answering",
  })
}

describe("a booked visit without a signal", () => {
  beforeEach(async () => {
    await openAsTechnician("scheduled")
    network.goOffline()
  })

  test("arrives once after a kill, with its photo and the phone's times", async () => {
    const offlineSinceMs = Date.now()
    await startAndFinishVisit()
    const finishedByMs = Date.now()

    await app.restart()

    const visits = await reconnectAndFetchVisits()
    expect(visits).toMatchObject([{ workNote: NOTE, photos: [{}] }])
    expect(Date.parse(visits[0].startedAt)).toBeGreaterThan(offlineSinceMs)
    expect(Date.parse(visits[0].finishedAt)).toBeLessThanOrEqual(finishedByMs)
    expect(network.countRequests(POST_FINISH)).toBe(1)
  })

  test("shows as saved on the job, and as one report in the banner", async () => {
    await startAndFinishVisit()

    expect(screen.getAllByText("Report saved on this phone")).toHaveLength(2)
    expect(
      screen.getByText("Offline · 1 visit report will send later")
    ).toBeOnTheScreen()
  })

  test("keeps its draft after a kill", async () => {
    await startVisit()
    await writeReport()

    await app.restart()
    app.navigate("FinishVisit", { jobId: scenario.job.id })

    expect(await screen.findByLabelText("Work notes")).toHaveDisplayValue(NOTE)
    expect(screen.getByText("1 of 6 photos")).toBeOnTheScreen()
  })

  test("is started and finished once by second taps", async () => {
    await pressText("Start visit")
    const startButton = await screen.findByText("Start now")
    fireEvent.press(startButton)
    fireEvent.press(startButton)
    await waitUntilRemoved("Start now")
    await writeReport()
    const sendButton = screen.getByText("Send visit report")
    fireEvent.press(sendButton)
    fireEvent.press(sendButton)
    await waitUntilRemoved("Send visit report")

    await reconnectAndFetchVisits()

    expect(network.countRequests(/visit\/(start|finish)$/)).toBe(2)
  })

  test("arrives if the job went to another technician afterwards", async () => {
    await startAndFinishVisit()

    await assignOtherTechnician()

    expect(await reconnectAndFetchVisits()).toMatchObject([{ workNote: NOTE }])
  })

  test.each([
    ["was cancelled", cancelJob, /cancel/],
    ["went to another technician", assignOtherTechnician, /taken you off/],
    ["went to another vendor", assignOtherVendor, /no longer with/],
  ])("is kept with the reason if the job %s", async (_, changeJob, reason) => {
    await changeJob()
    await startAndFinishVisit()
    await app.restart()

    network.goOnline()
    await pressText("See what's saved")

    expect(await screen.findByText(NOTE)).toBeOnTheScreen()
    expect(screen.getByLabelText("Photo 1 of 1")).toBeOnTheScreen()
    expect(screen.getByText(reason)).toBeOnTheScreen()
  })

  test("can be shared after its technician is removed", async () => {
    await startAndFinishVisit()
    const { technicianId } = await fetchJob(scenario)
    await scenario.vendorUser.api.delete(`/members/${technicianId}`)
    network.goOnline()
    await screen.findByText("1 visit wasn't sent")

    await pressText("See what's saved")
    await pressText("Share with a coordinator")

    await waitFor(() =>
      expect(app.device.sharing.shareStoredFiles).toHaveBeenCalledWith(
        expect.stringContaining(NOTE),
        [expect.any(String)]
      )
    )
  })

  test("is named in the sign-out warning", async () => {
    await startAndFinishVisit()
    app.navigate("Tabs", { screen: "Account" })

    await pressText("Sign out")

    expect(await screen.findByText(/^1 visit hasn't been/)).toBeOnTheScreen()
  })
})

describe("the report of a cancelled job", () => {
  beforeEach(async () => {
    await openAsTechnician("scheduled")
    network.goOffline()
    await cancelJob()
    await startAndFinishVisit()
    app.navigate("Tabs", { screen: "Account" })
    network.goOnline()
    await pressText("See what's saved")
  })

  test("is shared with its notes and photo", async () => {
    await pressText("Share with a coordinator")

    const storedNames = await app.device.files.listStoredFiles()
    await waitFor(() =>
      expect(app.device.sharing.shareStoredFiles).toHaveBeenCalledWith(
        expect.stringContaining(NOTE),
        [storedNames[0]]
      )
    )
  })

  test("is deleted with its photo after a question", async () => {
    await pressText("Delete")
    await pressText("Delete report")

    await screen.findByText("Nothing left to send")
    expect(await app.device.files.listStoredFiles()).toEqual([])
  })
})

describe("a started visit", () => {
  beforeEach(() => openAsTechnician("in_progress"))

  test("keeps its form after a validation error", async () => {
    const restoreRequests = network.failRequests(POST_FINISH, REJECTION)
    await writeReport()
    await pressText("Send visit report")
    await screen.findByText(REJECTION.message)
    restoreRequests()

    await pressText("Send visit report")

    expect(await reconnectAndFetchVisits()).toMatchObject([
      { workNote: NOTE, photos: [{}] },
    ])
  })

  test("has a rejected report that can be edited and sent", async () => {
    network.goOffline()
    await writeReport()
    await pressText("Send visit report")
    await waitUntilRemoved("Send visit report")
    const restoreRequests = network.failRequests(POST_FINISH, REJECTION)
    network.goOnline()
    await pressText("See what's saved")
    restoreRequests()

    await pressText("Edit")
    await sendVisitReport("Replaced the whole drain.")

    expect((await fetchJob(scenario)).appointments).toMatchObject([
      { workNote: "Replaced the whole drain.", photos: [{}] },
    ])
  })

  test("has a draft that is kept when the job goes to another technician", async () => {
    await writeReport()
    app.goBack()

    await assignOtherTechnician()
    await pressText("See what's saved")

    expect(await screen.findByText(NOTE)).toBeOnTheScreen()
    expect(
      screen.getByText(en.visitReports.draftReasons.unassigned)
    ).toBeOnTheScreen()
  })

  test("names the date of the parts for its return visit", async () => {
    const date = getToday(scenario.location.timezone)
    await pressText("Finish visit")
    await pressText("I need to come back")
    await pressLabel(en.visitReports.parts.label)
    await pressLabel(formatDate(date, "full"))

    await sendVisitReport("The valve is on order.")

    expect((await fetchJob(scenario)).partsExpectedOn).toBe(date)
  })

  describe("with an unbooked return that starts offline", () => {
    beforeEach(async () => {
      network.goOffline()
      await pressText("Finish visit")
      await pressText("I need to come back")
      await fillFields({ "Work notes": "Fetching a valve." })
      await pressText("Send visit report")
      await pressText("Back on site")
      await pressText("Start now")
      await waitUntilRemoved("Start now")
      await writeReport()
    })

    test("sends both reports in order", async () => {
      await pressText("Send visit report")
      await screen.findByText("Offline · 2 visit reports will send later")

      network.goOnline()

      await waitUntilRemoved("Report saved on this phone")
      expect((await fetchJob(scenario)).appointments).toMatchObject([
        { workNote: NOTE },
        { workNote: "Fetching a valve." },
      ])
    })

    test("keeps the return's draft once its start is sent", async () => {
      app.goBack()
      network.goOnline()
      await waitFor(async () =>
        expect((await fetchJob(scenario)).appointments).toHaveLength(2)
      )

      await app.restart()
      app.navigate("FinishVisit", { jobId: scenario.job.id })

      expect(await screen.findByLabelText("Work notes")).toHaveDisplayValue(
        NOTE
      )
    })
  })
})

test.each(["technician", "office"])(
  "the %s opens an unseen job's equipment history offline after a kill",
  async (level) => {
    const fryer = await createFryer()
    await createFryerJob(fryer, "completed")
    scenario = await createFryerJob(fryer, "scheduled")
    const technician = await createTechnician(scenario)
    await assignTechnician(scenario, technician)
    const account = level === "office" ? scenario.vendorUser : technician
    app = await renderApp({ account })
    await waitFor(() =>
      expect(storage.getString(QUERY_CACHE_KEY)).toContain("workNotes")
    )

    network.goOffline()
    await app.restart()
    app.navigate("JobDetail", { jobId: scenario.job.id })
    await pressText("Equipment history")

    expect(
      await screen.findByText("Replaced the drain assembly.")
    ).toBeOnTheScreen()
  }
)

test("a job that is not cached shows its visit's address offline", async () => {
  scenario = await createJob({ stage: "scheduled" })
  const getJob = `GET /jobs/${scenario.job.id}`
  network.failRequests(getJob)
  app = await renderApp({ account: scenario.vendorUser })
  await waitFor(() =>
    expect(storage.getString(QUERY_CACHE_KEY)).toContain("accessNotes")
  )

  network.goOffline()
  app.navigate("JobDetail", { jobId: scenario.job.id })

  expect(await screen.findByText(/^12 Mercer Street/)).toBeOnTheScreen()
})
