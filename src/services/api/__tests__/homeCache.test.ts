import { invalidateAfter } from "services/api/invalidation"
import { getQueryKey } from "services/api/queryKeys"
import { createStubbedRuntime, mountQuery } from "test/stubbedRuntime"

const QUEUED = { nextStep: "assign_vendor", stepIndex: 0 }
const ASSIGNED = { nextStep: "accept_assignment", stepIndex: 1 }
const BOOKED = { nextStep: "start_visit", stepIndex: 7 }
const HOME = { groups: [QUEUED, BOOKED], visits: [{ id: "visit" }] }

let runtime
let getChanges
let fetchHome

beforeEach(() => {
  jest.useFakeTimers()
  getChanges = jest.fn(() => Response.json({ groups: [ASSIGNED] }))
  runtime = createStubbedRuntime(getChanges)
  fetchHome = mountQuery(runtime, "/home", { initialData: HOME })
})

afterEach(() => jest.useRealTimers())

function receiveChange(groups, topics = []) {
  const nextSteps = groups.map((group) => group.nextStep)
  invalidateAfter(runtime, "job_changed", { scope: { nextSteps, topics } })
}

async function getRefreshedHome() {
  await jest.runAllTimersAsync()
  return runtime.queryClient.getQueryData(getQueryKey("/home"))
}

function getLastQueryString() {
  return new URL(getChanges.mock.lastCall[0].url).search
}

test("a change replaces the groups of its steps, and keeps the rest in order", async () => {
  receiveChange([QUEUED, ASSIGNED])

  expect(await getRefreshedHome()).toEqual({
    ...HOME,
    groups: [ASSIGNED, BOOKED],
  })
})

test("a change replaces the fields that its response has", async () => {
  getChanges.mockReturnValue(Response.json({ groups: [], visits: [] }))

  receiveChange([BOOKED], ["visits"])

  expect(await getRefreshedHome()).toEqual({ groups: [QUEUED], visits: [] })
})

test("two changes share one request", async () => {
  receiveChange([QUEUED], ["counts"])
  receiveChange([QUEUED, BOOKED], ["counts", "visits"])
  await jest.runAllTimersAsync()

  expect(getLastQueryString()).toBe(
    "?nextStep=assign_vendor&nextStep=start_visit&topic=counts&topic=visits"
  )
})

test("a change during a request is loaded by the next one", async () => {
  getChanges.mockImplementationOnce(() => {
    receiveChange([BOOKED])
    return Response.json({ groups: [] })
  })

  receiveChange([QUEUED])
  await jest.runAllTimersAsync()

  expect(getLastQueryString()).toContain("nextStep=start_visit")
})

test("a later change requests only its own steps", async () => {
  receiveChange([QUEUED])
  await jest.runAllTimersAsync()

  receiveChange([BOOKED])
  await jest.runAllTimersAsync()

  expect(getLastQueryString()).toBe("?nextStep=start_visit")
})

test("a resync between two changes refetches all of Home", async () => {
  receiveChange([QUEUED])
  invalidateAfter(runtime, "resync")
  receiveChange([BOOKED])
  await jest.runAllTimersAsync()

  expect(fetchHome).toHaveBeenCalledTimes(1)
})

test("a failed request is retried once", async () => {
  getChanges.mockImplementation(() => new Response(null, { status: 502 }))

  receiveChange([QUEUED])
  await jest.runAllTimersAsync()

  expect(getChanges).toHaveBeenCalledTimes(2)
})

test("a change after a failed request also loads the steps of that request", async () => {
  getChanges.mockImplementation(() => new Response(null, { status: 502 }))
  receiveChange([QUEUED])
  await jest.runAllTimersAsync()

  receiveChange([BOOKED])
  await jest.runAllTimersAsync()

  expect(getLastQueryString()).toBe(
    "?nextStep=assign_vendor&nextStep=start_visit"
  )
})

test("a late response leaves Home stale after a failed refetch", async () => {
  fetchHome.mockRejectedValue(new Error())
  getChanges.mockImplementation(async () => {
    await runtime.queryClient.refetchQueries()
    return Response.json({ groups: [] })
  })

  receiveChange([QUEUED])
  await jest.runAllTimersAsync()

  expect(
    runtime.queryClient.getQueryState(getQueryKey("/home")).isInvalidated
  ).toBe(true)
})

test("a change after a failed refetch refetches all of Home", async () => {
  receiveChange([QUEUED])
  await jest.runAllTimersAsync()
  fetchHome.mockRejectedValueOnce(new Error())
  await runtime.queryClient.refetchQueries()

  receiveChange([BOOKED])
  await jest.runAllTimersAsync()

  expect(fetchHome).toHaveBeenCalledTimes(2)
})

test("a late response does not overwrite a newer Home", async () => {
  const newerHome = { groups: [], visits: [] }
  getChanges.mockImplementation(() => {
    runtime.queryClient.setQueryData(getQueryKey("/home"), newerHome)
    return Response.json({ groups: [ASSIGNED] })
  })

  receiveChange([QUEUED, ASSIGNED])

  expect(await getRefreshedHome()).toEqual(newerHome)
})
