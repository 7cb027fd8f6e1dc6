import { onlineManager } from "@tanstack/react-query"
import { PrefetchScheduler } from "services/api/PrefetchScheduler"
import { getQueryKey } from "services/api/queryKeys"
import { REFRESH_INTERVAL_MS } from "services/api/QueryRefresher"
import { createStubbedRuntime, mountQuery } from "test/stubbedRuntime"
import { openEventSocket } from "../eventSocket"
import { startLiveUpdates } from "../startLiveUpdates"

jest.mock("../eventSocket", () => ({
  openEventSocket: jest.fn(() => jest.fn()),
}))

const UNCACHED = { initialData: undefined }

beforeEach(() => jest.useFakeTimers())

afterEach(() => jest.useRealTimers())

function startRuntime() {
  const cacheRuntime = createStubbedRuntime(jest.fn())
  const prefetcher = new PrefetchScheduler(cacheRuntime.queryClient)
  const runtime = { ...cacheRuntime, prefetcher, device: {} }
  startLiveUpdates(runtime, jest.fn())
  return runtime
}

function getSocketOptions() {
  return jest.mocked(openEventSocket).mock.lastCall[0]
}

async function requireResync(cause) {
  getSocketOptions().onResyncRequired(cause)
  await jest.advanceTimersByTimeAsync(REFRESH_INTERVAL_MS)
}

/** Loads Home during the handshake, while the categories are still loading. */
async function connectDuringLaunch() {
  const runtime = startRuntime()
  await jest.advanceTimersByTimeAsync(100)
  const fetchHome = mountQuery(runtime, "/home", UNCACHED)
  let resolveCategories
  mountQuery(runtime, "/categories", {
    ...UNCACHED,
    queryFn: () => new Promise((resolve) => (resolveCategories = resolve)),
  })
  await jest.advanceTimersByTimeAsync(100)
  await requireResync("connection")
  return { fetchHome, resolveCategories }
}

test("a query that just loaded is not refetched", async () => {
  const { fetchHome, resolveCategories } = await connectDuringLaunch()

  resolveCategories({})
  await jest.runAllTimersAsync()

  expect(fetchHome).toHaveBeenCalledTimes(1)
})

describe("after an event during the handshake, a query that just loaded", () => {
  test("is not refetched while another is loading", async () => {
    const { fetchHome } = await connectDuringLaunch()

    await requireResync("handshake")

    expect(fetchHome).toHaveBeenCalledTimes(1)
  })

  test("is refetched once when none is loading", async () => {
    const { fetchHome, resolveCategories } = await connectDuringLaunch()
    await requireResync("handshake")

    resolveCategories({})
    await jest.runAllTimersAsync()

    expect(fetchHome).toHaveBeenCalledTimes(2)
  })
})

test("the first connection refetches a query that was only patched", async () => {
  const runtime = startRuntime()
  const fetchHome = mountQuery(runtime, "/home")
  await jest.advanceTimersByTimeAsync(100)
  runtime.queryClient.setQueryData(getQueryKey("/home"), { hasJobs: true })

  await requireResync("connection")

  expect(fetchHome).toHaveBeenCalledTimes(1)
})

test("a resumed socket repeats a refresh that failed", async () => {
  const runtime = startRuntime()
  const fetchHome = mountQuery(runtime, "/home").mockRejectedValue(new Error())
  runtime.refresher.invalidateQueries({})
  await jest.runAllTimersAsync()

  getSocketOptions().onResume()
  await jest.runAllTimersAsync()

  expect(fetchHome).toHaveBeenCalledTimes(2)
})

test("coming back online refetches Home only once the socket is open", async () => {
  const runtime = startRuntime()
  const fetchHome = mountQuery(runtime, "/home", {
    staleTime: 0,
    refetchOnMount: false,
  })
  runtime.queryClient.mount()
  onlineManager.setOnline(false)

  onlineManager.setOnline(true)
  await jest.runAllTimersAsync()
  runtime.queryClient.unmount()
  expect(fetchHome).not.toHaveBeenCalled()

  await requireResync("connection")
  expect(fetchHome).toHaveBeenCalledTimes(1)
})

test("the first connection refetches a query that was cached before it", async () => {
  const fetchHome = mountQuery(startRuntime(), "/home")

  await requireResync("connection")

  expect(fetchHome).toHaveBeenCalledTimes(1)
})

test.each(["/home", "/members"])(
  "a reconnection refetches a visible %s once",
  async (path) => {
    const fetchQuery = mountQuery(startRuntime(), path)

    await requireResync("reconnection")
    await jest.runAllTimersAsync()

    expect(fetchQuery).toHaveBeenCalledTimes(1)
  }
)

test("a reconnection refetches no hidden query", async () => {
  const fetchHome = mountQuery(startRuntime(), "/home", {
    meta: { isVisible: () => false },
  })

  await requireResync("reconnection")

  expect(fetchHome).not.toHaveBeenCalled()
})

test.each([
  ["reconnection", 0],
  ["expiry", 1],
  ["poll", 1],
])(
  "after a resync for %s, a prefetch that an event paused runs %i times",
  async (cause, expectedCount) => {
    const { prefetcher } = startRuntime()
    const loadData = jest.fn()
    getSocketOptions().onEvent({ type: "job_changed" })
    prefetcher.schedulePrefetch({ loadData })

    await requireResync(cause)

    expect(loadData).toHaveBeenCalledTimes(expectedCount)
  }
)
