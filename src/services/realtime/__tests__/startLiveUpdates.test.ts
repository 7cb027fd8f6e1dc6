import { REFRESH_INTERVAL_MS } from "services/api/QueryRefresher"
import { createStubbedRuntime, mountQuery } from "test/stubbedRuntime"
import { openEventSocket } from "../eventSocket"
import { DEFERRED_RESYNC_DELAY_MS, startLiveUpdates } from "../startLiveUpdates"

jest.mock("../eventSocket", () => ({
  openEventSocket: jest.fn(() => jest.fn()),
}))

const UNCACHED = { initialData: undefined }

beforeEach(() => jest.useFakeTimers())

afterEach(() => jest.useRealTimers())

function startRuntime() {
  const runtime = { ...createStubbedRuntime(jest.fn()), device: {} }
  startLiveUpdates(runtime, jest.fn())
  return runtime
}

async function requireResync(cause) {
  const [options] = jest.mocked(openEventSocket).mock.lastCall
  options.onResyncRequired(cause)
  await jest.advanceTimersByTimeAsync(REFRESH_INTERVAL_MS)
}

test("the first connection does not refetch a query that is loading", async () => {
  const fetchHome = mountQuery(startRuntime(), "/home", UNCACHED)

  await requireResync("connection")

  expect(fetchHome).toHaveBeenCalledTimes(1)
})

test("a query that loaded during the first handshake is refetched later", async () => {
  const runtime = startRuntime()
  await jest.advanceTimersByTimeAsync(100)
  const fetchHome = mountQuery(runtime, "/home", UNCACHED)
  await jest.advanceTimersByTimeAsync(100)

  await requireResync("connection")
  expect(fetchHome).toHaveBeenCalledTimes(1)

  await jest.advanceTimersByTimeAsync(DEFERRED_RESYNC_DELAY_MS)
  expect(fetchHome).toHaveBeenCalledTimes(2)
})

test("the first connection refetches a query that was cached before it", async () => {
  const fetchHome = mountQuery(startRuntime(), "/home")

  await requireResync("connection")

  expect(fetchHome).toHaveBeenCalledTimes(1)
})

test.each(["/home", "/locations", "/members"])(
  "a reconnection refetches a visible %s once",
  async (path) => {
    const fetchQuery = mountQuery(startRuntime(), path)

    await requireResync("reconnection")
    await jest.advanceTimersByTimeAsync(DEFERRED_RESYNC_DELAY_MS)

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
