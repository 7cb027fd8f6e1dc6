import { invalidateAfter } from "services/api/invalidation"
import { getQueryKey } from "services/api/queryKeys"
import { createStubbedRuntime, mountQuery } from "test/stubbedRuntime"

const SCOPE = { nextSteps: ["start_visit"], topics: ["visits"] }

let runtime

beforeEach(() => {
  jest.useFakeTimers()
  runtime = createStubbedRuntime(() => Response.json({}))
})

afterEach(() => jest.useRealTimers())

async function receiveChanges(changeCount, intervalMs, details = {}) {
  for (let index = 0; index < changeCount; index++) {
    invalidateAfter(runtime, "job_changed", details)
    await jest.advanceTimersByTimeAsync(intervalMs)
  }
}

function mountHiddenHome(options = {}) {
  const isVisible = jest.fn(() => false)
  const fetchHome = mountQuery(runtime, "/home", {
    ...options,
    meta: { isVisible },
  })

  async function showHome() {
    isVisible.mockReturnValue(true)
    runtime.refresher.refreshVisibleQueries()
    await jest.runAllTimersAsync()
  }

  return { fetchHome, showHome }
}

test.each([
  [0, 1],
  [50, 2],
  [111, 2],
])(
  "ten changes %i ms apart cause %i refetches",
  async (intervalMs, expectedCount) => {
    const fetchHome = mountQuery(runtime, "/home")

    await receiveChanges(10, intervalMs)
    await jest.runAllTimersAsync()

    expect(fetchHome).toHaveBeenCalledTimes(expectedCount)
  }
)

test.each([
  [10, 111],
  [2, 1_000],
])(
  "%i socket events %i ms apart refetch a list once",
  async (changeCount, intervalMs) => {
    const fetchVisits = mountQuery(runtime, "/visits")

    await receiveChanges(changeCount, intervalMs, { scope: SCOPE })
    await jest.runAllTimersAsync()

    expect(fetchVisits).toHaveBeenCalledTimes(1)
  }
)

test("a steady stream of changes refetches an open job in every second", async () => {
  const fetchJob = mountQuery(runtime, "/jobs/{jobId}")
  const countsBySecond: number[] = []

  while (countsBySecond.length < 10) {
    await receiveChanges(20, 50, { scope: SCOPE })
    countsBySecond.push(fetchJob.mock.calls.length)
    fetchJob.mockClear()
  }

  expect(countsBySecond).not.toContain(0)
})

test("changes during a slow refetch share one more", async () => {
  const fetchHome = mountQuery(runtime, "/home").mockImplementation(
    () => new Promise((resolve) => setTimeout(() => resolve({}), 5_000))
  )

  await receiveChanges(4, 1_000)
  await jest.runAllTimersAsync()

  expect(fetchHome).toHaveBeenCalledTimes(2)
})

test("a failed refetch is not repeated", async () => {
  const fetchHome = mountQuery(runtime, "/home").mockRejectedValue(new Error())

  await receiveChanges(1, 60_000)

  expect(fetchHome).toHaveBeenCalledTimes(1)
})

test("a hidden query is not refetched", async () => {
  const { fetchHome } = mountHiddenHome()

  await receiveChanges(3, 2_000)

  expect(fetchHome).not.toHaveBeenCalled()
})

test("a hidden query is refetched once when it is shown", async () => {
  const { fetchHome, showHome } = mountHiddenHome()
  await receiveChanges(3, 2_000)

  await showHome()

  expect(fetchHome).toHaveBeenCalledTimes(1)
})

test("an unchanged query is not refetched when it is shown", async () => {
  const { fetchHome, showHome } = mountHiddenHome()

  await showHome()

  expect(fetchHome).not.toHaveBeenCalled()
})

test("a patch leaves a hidden query stale", async () => {
  const { fetchHome, showHome } = mountHiddenHome()
  await receiveChanges(1, 2_000)
  runtime.queryClient.setQueryData(getQueryKey("/home"), { hasJobs: true })

  await showHome()

  expect(fetchHome).toHaveBeenCalledTimes(1)
})

test("a return to the foreground refetches a hidden query only when it is shown", async () => {
  const { fetchHome, showHome } = mountHiddenHome({ staleTime: 1_000 })
  await jest.advanceTimersByTimeAsync(2_000)
  runtime.queryClient.getQueryCache().onFocus()
  await jest.runAllTimersAsync()
  expect(fetchHome).not.toHaveBeenCalled()

  await showHome()

  expect(fetchHome).toHaveBeenCalledTimes(1)
})

test("an unknown socket event type is ignored", () => {
  mountQuery(runtime, "/home")

  expect(() => invalidateAfter(runtime, "future_event")).not.toThrow()
})
