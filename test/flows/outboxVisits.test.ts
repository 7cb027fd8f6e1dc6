import { randomUUID } from "node:crypto"
import { differenceInMinutes } from "date-fns/differenceInMinutes"
import { subMinutes } from "date-fns/subMinutes"
import { INVALID_TIME_CODE } from "services/outbox/itemState"
import { buildVisitDisplay } from "services/outbox/visitItems"
import { createJob, type JobScenario } from "test/api/jobs"
import { shiftJobTime } from "test/api/timeShift"
import { HeadlessApp } from "test/HeadlessApp"
import { network } from "test/network"
import { REJECTION } from "test/requestPatterns"

const POST_START = /visit\/start$/
const POST_FINISH = /visit\/finish$/
const HOUR_MS = 3_600_000
const FINISHED_VISIT = { stage: "finished", workNote: "Replaced the trap." }

let scenario: JobScenario
let app: HeadlessApp

beforeEach(async () => {
  scenario = await createJob({
    stage: "scheduled",
    restaurant: scenario,
    vendor: scenario,
  })
  await shiftJobTime(scenario.job.id, 2)
  app = new HeadlessApp()
  await app.runtime.session.start(scenario.vendorUser)
})

afterEach(() => {
  app.stop()
  jest.spyOn(Date, "now").mockRestore()
})

/** Queues a visit of 30 minutes that ended `minutesAgo`, by the phone's clock. */
function queueVisit({
  visitId = scenario.job.appointments[0].id,
  minutesAgo = 0,
  isWorkFinished = true,
  photoNames = [],
} = {}) {
  const { job } = scenario
  const visit = { jobId: job.id, visitId, display: buildVisitDisplay(job) }
  const finishedAt = subMinutes(Date.now(), minutesAgo)
  const startedAt = subMinutes(finishedAt, 30).toISOString()
  app.runtime.outbox.sendVisitItem({
    ...visit,
    kind: "visitStart",
    clientId: randomUUID(),
    occurredAt: startedAt,
  })
  app.runtime.outbox.sendVisitItem(
    {
      ...visit,
      kind: "visitReport",
      clientId: randomUUID(),
      occurredAt: finishedAt.toISOString(),
      startedAt,
      body: { note: FINISHED_VISIT.workNote, isWorkFinished },
    },
    photoNames.map((storedName) => ({ storedName }))
  )
}

async function listDeliveredVisits() {
  await app.waitUntilSettled()
  const job = await scenario.approver.api.get(`/jobs/${scenario.job.id}`)
  return job.appointments
}

test.each([
  ["start", POST_START],
  ["photo", "POST /photos"],
  ["report", POST_FINISH],
])("a visit arrives once if its %s's response is lost", async (_, pattern) => {
  network.loseNextResponse(pattern)

  queueVisit({ photoNames: await app.storePhotos(1) })

  expect(await listDeliveredVisits()).toMatchObject([
    { ...FINISHED_VISIT, photos: [{}] },
  ])
  expect(app.runtime.outbox.items).toEqual([])
})

test("a report arrives if its visit was started from another phone", async () => {
  const { vendorUser, job } = scenario
  await vendorUser.api.post(`/jobs/${job.id}/visit/start`)

  queueVisit()

  expect(await listDeliveredVisits()).toMatchObject([FINISHED_VISIT])
  expect(app.runtime.outbox.items).toEqual([])
})

test("the report behind a rejected start is attempted and kept", async () => {
  network.failRequests(POST_START, REJECTION)

  queueVisit()

  await app.waitUntilSettled()
  expect(network.countRequests(POST_FINISH)).toBe(1)
  expect(app.runtime.outbox.items).toHaveLength(2)
})

test("the next visit's report does not finish a rejected report's visit", async () => {
  queueVisit({ minutesAgo: 60, isWorkFinished: false, photoNames: ["missing"] })
  queueVisit({ visitId: "return" })

  expect(await listDeliveredVisits()).toMatchObject([{ stage: "started" }])
  expect(app.runtime.outbox.items).toHaveLength(3)
})

test.each([
  ["ahead", 5 * HOUR_MS],
  ["behind", -5 * HOUR_MS],
])("a phone clock that is hours %s is corrected", async (_, offsetMs) => {
  jest
    .spyOn(Date, "now")
    .mockImplementation(() => new Date().getTime() + offsetMs)
  await app.runtime.api.GET("/me")

  queueVisit()

  const [{ startedAt, finishedAt }] = await listDeliveredVisits()
  const rounding = { roundingMethod: "round" } as const
  expect(differenceInMinutes(finishedAt, startedAt, rounding)).toBe(30)
})

test("a visit whose time is rejected can be sent without it", async () => {
  const { outbox } = app.runtime
  queueVisit({ minutesAgo: 600 })
  await app.waitUntilSettled()
  expect(outbox.items[0].rejectionCode).toBe(INVALID_TIME_CODE)

  for (const { clientId } of outbox.items) {
    outbox.retryItem(clientId, { isTimeOmitted: true })
  }

  expect(await listDeliveredVisits()).toMatchObject([FINISHED_VISIT])
})
