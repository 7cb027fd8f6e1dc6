import { HEARTBEAT_INTERVAL_MS, openEventSocket } from "../eventSocket"

const ABNORMAL_CLOSE = { code: 1006 }
const RESTART_CLOSE = { code: 1012 }
const UNAUTHENTICATED_CLOSE = { code: 4401 }

class FakeWebSocket {
  static instances: FakeWebSocket[] = []
  onopen?: () => void
  onclose?: (event: { code: number }) => void
  onmessage?: (event: { data: string }) => void
  send = jest.fn()
  close = jest.fn()
  url: string
  protocols: string[]

  constructor(url: string, protocols: string[]) {
    this.url = url
    this.protocols = protocols
    FakeWebSocket.instances.push(this)
  }
}

beforeEach(() => {
  jest.useFakeTimers()
  FakeWebSocket.instances = []
  Object.assign(globalThis, { WebSocket: FakeWebSocket })
})

afterEach(() => {
  jest.useRealTimers()
  jest.spyOn(Math, "random").mockRestore()
})

function getLastSocket() {
  return FakeWebSocket.instances.at(-1)!
}

async function startFirstAttempt() {
  const onResyncRequired = jest.fn()
  const onResume = jest.fn()
  const stop = openEventSocket({
    apiUrl: "https://api.example",
    getAccessToken: async () => "current-token",
    refreshAccessToken: async () => "refreshed-token",
    onEvent: jest.fn(),
    onResyncRequired,
    onResume,
  })
  await jest.advanceTimersByTimeAsync(0)
  return { stop, onResyncRequired, onResume }
}

async function openSocket() {
  const client = await startFirstAttempt()
  getLastSocket().onopen?.()
  return client
}

function receivePong(idleSeconds?: number) {
  const data = JSON.stringify({ type: "pong", idleSeconds })
  getLastSocket().onmessage?.({ data })
}

/** Closes the socket, and resolves to the time until the next attempt. */
async function measureReconnectDelay(closeEvent = ABNORMAL_CLOSE) {
  const closedAt = Date.now()
  getLastSocket().onclose?.(closeEvent)
  await jest.advanceTimersToNextTimerAsync()
  return Date.now() - closedAt
}

async function failAttemptsFor(durationMs: number) {
  const endTimeMs = Date.now() + durationMs
  while (Date.now() < endTimeMs) await measureReconnectDelay()
}

/** Reconnects 30 to 60 s after a restart, and resolves to the cleared callbacks. */
async function reconnectAfterRestart() {
  const client = await openSocket()
  receivePong(0)
  client.onResyncRequired.mockClear()
  const delayMs = await measureReconnectDelay(RESTART_CLOSE)
  await failAttemptsFor(30_000 - delayMs)
  getLastSocket().onopen?.()
  return client
}

test("a reconnection sends the current token, outside the URL", async () => {
  await openSocket()

  await measureReconnectDelay()

  expect(getLastSocket()).toMatchObject({
    url: "wss://api.example/events",
    protocols: ["bearer", "current-token"],
  })
})

test("an unauthenticated close refreshes the token once", async () => {
  await openSocket()

  await measureReconnectDelay(UNAUTHENTICATED_CLOSE)
  await measureReconnectDelay()

  const tokens = FakeWebSocket.instances.map(({ protocols }) => protocols[1])
  expect(tokens).toEqual(["current-token", "refreshed-token", "current-token"])
})

test.each([
  [0, 1_000],
  [0.5, 11_500],
  [1, 22_000],
])(
  "a restart with the random value %d delays the reconnection by %d ms",
  async (randomValue, expectedDelayMs) => {
    jest.spyOn(Math, "random").mockReturnValue(randomValue)
    await openSocket()

    expect(await measureReconnectDelay(RESTART_CLOSE)).toBe(expectedDelayMs)
  }
)

test("the reconnect delay grows from 1 s to at most 30 s", async () => {
  await openSocket()
  const delays: number[] = []

  while (delays.length < 10) delays.push(await measureReconnectDelay())

  expect(delays[0]).toBeGreaterThanOrEqual(1_000)
  expect(delays[0]).toBeLessThanOrEqual(2_000)
  expect(delays[9]).toBeGreaterThanOrEqual(15_000)
  expect(delays[9]).toBeLessThanOrEqual(30_000)
})

test.each([
  [0, ["connection", "handshake"]],
  [5, ["connection"]],
])(
  "a first connection after %i idle seconds resyncs for %j",
  async (idleSeconds, expectedCauses) => {
    const { onResyncRequired } = await openSocket()

    receivePong(idleSeconds)

    expect(onResyncRequired.mock.calls.flat()).toEqual(expectedCauses)
  }
)

test.each([29, undefined])(
  "a restart causes one resync if idleSeconds is %s",
  async (idleSeconds) => {
    const { onResyncRequired } = await reconnectAfterRestart()

    receivePong(idleSeconds)

    expect(onResyncRequired.mock.calls).toEqual([["reconnection"]])
  }
)

test("a restart resyncs if the phone's clock was set back", async () => {
  const { onResyncRequired } = await reconnectAfterRestart()
  jest.setSystemTime(Date.now() - 3_600_000)

  receivePong(61)

  expect(onResyncRequired.mock.calls).toEqual([["reconnection"]])
})

test("a restart that missed no event resumes without a resync", async () => {
  const { onResyncRequired, onResume } = await reconnectAfterRestart()

  receivePong(61)

  expect(onResyncRequired).not.toHaveBeenCalled()
  expect(onResume).toHaveBeenCalledTimes(1)
})

test("a restart's gap starts at the last answered ping", async () => {
  const { onResume } = await openSocket()
  receivePong(0)
  getLastSocket().send.mockImplementation(() => receivePong())
  await jest.advanceTimersByTimeAsync(10 * HEARTBEAT_INTERVAL_MS)

  await measureReconnectDelay(RESTART_CLOSE)
  getLastSocket().onopen?.()
  receivePong(23)

  expect(onResume).toHaveBeenCalledTimes(1)
})

test.each([
  [ABNORMAL_CLOSE, "reconnection"],
  [UNAUTHENTICATED_CLOSE, "expiry"],
])(
  "the close %j resyncs for %s as soon as the socket opens",
  async (closeEvent, expectedCause) => {
    const { onResyncRequired } = await openSocket()
    onResyncRequired.mockClear()

    await measureReconnectDelay(closeEvent)
    getLastSocket().onopen?.()

    expect(onResyncRequired.mock.calls).toEqual([[expectedCause]])
  }
)

test("a failed first attempt polls at once", async () => {
  const { onResyncRequired } = await startFirstAttempt()

  getLastSocket().onclose?.(ABNORMAL_CLOSE)

  expect(onResyncRequired.mock.calls).toEqual([["poll"]])
})

test("a network that blocks sockets polls about once a minute", async () => {
  jest.spyOn(Math, "random").mockReturnValue(1)
  const { onResyncRequired } = await startFirstAttempt()

  await failAttemptsFor(9.5 * 60_000)

  expect(onResyncRequired).toHaveBeenCalledTimes(10)
})

test("a socket that misses a pong is replaced", async () => {
  await openSocket()

  await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_INTERVAL_MS)

  expect(FakeWebSocket.instances).toHaveLength(2)
})

test("a socket that responds to pings stays open", async () => {
  await openSocket()
  const socket = getLastSocket()
  receivePong(0)
  socket.send.mockImplementation(() => receivePong())

  await jest.advanceTimersByTimeAsync(3 * HEARTBEAT_INTERVAL_MS)

  expect(socket.close).not.toHaveBeenCalled()
})

test("stopping cancels a scheduled reconnect", async () => {
  const { stop } = await openSocket()
  getLastSocket().onclose?.(ABNORMAL_CLOSE)

  stop()
  await jest.runAllTimersAsync()

  expect(FakeWebSocket.instances).toHaveLength(1)
})

test("a socket that opens after it was stopped is closed", async () => {
  const { stop } = await openSocket()
  await measureReconnectDelay()
  const connectingSocket = getLastSocket()
  stop()
  connectingSocket.close.mockClear()

  connectingSocket.onopen?.()

  expect(connectingSocket.close).toHaveBeenCalled()
})
