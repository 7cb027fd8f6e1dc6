import NetInfo from "@react-native-community/netinfo"
import ActualNetInfo from "@react-native-community/netinfo/src"
import NativeNetInfo from "@react-native-community/netinfo/src/internal/nativeInterface"
import { onlineManager } from "@tanstack/react-query"
import { recheckConnection, watchConnection } from "../connectivity"

// The library's own source, which Metro bundles, on a mock of its native module.
jest.mock(
  "@react-native-community/netinfo/src/internal/nativeInterface",
  () => ({
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    eventEmitter: { addListener: () => ({ remove: jest.fn() }) },
  })
)

beforeEach(() => {
  jest.useFakeTimers()
  NetInfo.configure.mockImplementation(ActualNetInfo.configure)
  NetInfo.addEventListener.mockImplementation(ActualNetInfo.addEventListener)
  NetInfo.refresh.mockImplementation(ActualNetInfo.refresh)
})

afterEach(() => jest.useRealTimers())

/** `isInternetReachable` is the system's own check, which only Android reports. */
async function startWatching({ isInternetReachable, fetchHealth }) {
  NativeNetInfo.getCurrentState.mockResolvedValue({
    isConnected: true,
    isInternetReachable,
  })
  jest.spyOn(globalThis, "fetch").mockImplementation(fetchHealth)
  watchConnection("https://api.example")
  await jest.advanceTimersByTimeAsync(0)
}

test("the app is online when the API responds on a network without internet", async () => {
  await startWatching({
    isInternetReachable: false,
    fetchHealth: async () => ({
      ok: true,
      json: async () => ({ status: "ok" }),
    }),
  })

  recheckConnection()
  await jest.advanceTimersByTimeAsync(0)

  expect(onlineManager.isOnline()).toBe(true)
})

test("the app stays offline while it checks an unreachable API again", async () => {
  await startWatching({
    isInternetReachable: true,
    fetchHealth: () => new Promise(() => {}),
  })
  await jest.advanceTimersByTimeAsync(10_000)

  recheckConnection()
  await jest.advanceTimersByTimeAsync(0)

  expect(onlineManager.isOnline()).toBe(false)
})

test("a captive portal's page counts as offline", async () => {
  await startWatching({
    isInternetReachable: true,
    fetchHealth: async () => ({
      ok: true,
      json: async () => JSON.parse("<html>"),
    }),
  })

  expect(onlineManager.isOnline()).toBe(false)
})
