import { HEARTBEAT_INTERVAL_MS, openEventSocket } from "../eventSocket"

class FakeWebSocket {
  static instances: FakeWebSocket[] = []
  onopen?: () => void
  onclose?: () => void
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

afterEach(() => jest.useRealTimers())

function getLastSocket() {
  return FakeWebSocket.instances.at(-1)!
}

async function openSocket() {
  let tokenCount = 0
  const onResyncRequired = jest.fn()
  const stop = openEventSocket({
    apiUrl: "https://api.example",
    getAccessToken: async () => `token-${++tokenCount}`,
    onEvent: jest.fn(),
    onResyncRequired,
  })
  await jest.advanceTimersByTimeAsync(0)
  getLastSocket().onopen?.()
  return { stop, onResyncRequired }
}

/** Closes the socket, and resolves to the time until the next attempt. */
async function measureReconnectDelay() {
  const closedAt = Date.now()
  getLastSocket().onclose?.()
  await jest.advanceTimersToNextTimerAsync()
  return Date.now() - closedAt
}

test("each attempt sends a fresh token, outside the URL", async () => {
  await openSocket()

  await measureReconnectDelay()

  expect(getLastSocket()).toMatchObject({
    url: "wss://api.example/events",
    protocols: ["bearer", "token-2"],
  })
})

test("the reconnect delay grows from 1 s to at most 60 s", async () => {
  await openSocket()
  const delays: number[] = []

  while (delays.length < 10) delays.push(await measureReconnectDelay())

  expect(delays[0]).toBeGreaterThanOrEqual(1_000)
  expect(delays[0]).toBeLessThanOrEqual(2_000)
  expect(delays[9]).toBeGreaterThanOrEqual(30_000)
  expect(delays[9]).toBeLessThanOrEqual(60_000)
})

test("a failed attempt calls onResyncRequired", async () => {
  const { onResyncRequired } = await openSocket()
  await measureReconnectDelay()
  onResyncRequired.mockClear()

  getLastSocket().onclose?.()

  expect(onResyncRequired).toHaveBeenCalledTimes(1)
})

test("a socket that misses a pong is replaced", async () => {
  await openSocket()

  await jest.advanceTimersByTimeAsync(3 * HEARTBEAT_INTERVAL_MS)

  expect(FakeWebSocket.instances).toHaveLength(2)
})

test("a socket that responds to pings stays open", async () => {
  await openSocket()
  const socket = getLastSocket()
  socket.send.mockImplementation(() =>
    socket.onmessage?.({ data: '{"type":"pong"}' })
  )

  await jest.advanceTimersByTimeAsync(3 * HEARTBEAT_INTERVAL_MS)

  expect(socket.close).not.toHaveBeenCalled()
})

test("stopping cancels a scheduled reconnect", async () => {
  const { stop } = await openSocket()
  getLastSocket().onclose?.()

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
