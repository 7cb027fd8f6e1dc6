import type { Schemas } from "services/api/types"

export type SocketEvent = Schemas["SocketEvent"]

type EventSocketOptions = {
  apiUrl: string
  getAccessToken(): Promise<string>
  onEvent(event: SocketEvent): void
  /**
   * Called after every connection attempt, since events may have been missed.
   * The app therefore still updates on a network that blocks WebSockets.
   */
  onResyncRequired(): void
}

export const HEARTBEAT_INTERVAL_MS = 25_000
const MIN_RECONNECT_DELAY_MS = 1_000
const MAX_RECONNECT_DELAY_MS = 60_000

/** Exponential backoff, with jitter to spread reconnections after a server restart. */
function getReconnectDelay(failureCount: number): number {
  const delay = MIN_RECONNECT_DELAY_MS * 2 ** failureCount
  return Math.min(delay, MAX_RECONNECT_DELAY_MS / 2) * (1 + Math.random())
}

function closeSocket(socket: WebSocket): void {
  socket.onclose = socket.onmessage = null
  // Android ignores `close` until the handshake has finished.
  socket.onopen = () => socket.close()
  socket.close()
}

/**
 * Keeps a socket to `/events` open, until the returned function is called.
 * partysocket can't replace this: it needs a global `MessageEvent`, which React
 * Native lacks, and leaks a socket that Android closes during the handshake.
 */
export function openEventSocket({
  apiUrl,
  getAccessToken,
  onEvent,
  onResyncRequired,
}: EventSocketOptions): () => void {
  let socket: WebSocket | undefined
  let heartbeat: ReturnType<typeof setInterval> | undefined
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0
  let isAwaitingPong = false
  let isStopped = false

  async function openConnection(): Promise<void> {
    const [token] = await Promise.allSettled([getAccessToken()])
    if (isStopped) return
    if (token.status === "rejected") return handleFailedAttempt()
    const url = `${apiUrl.replace(/^http/, "ws")}/events`
    socket = new WebSocket(url, ["bearer", token.value])
    socket.onopen = handleOpen
    socket.onclose = handleFailedAttempt
    socket.onmessage = ({ data }) => {
      isAwaitingPong = false
      onEvent(JSON.parse(data))
    }
  }

  function handleOpen(): void {
    failureCount = 0
    isAwaitingPong = false
    heartbeat = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS)
    if (socket) socket.onclose = scheduleReconnect
    onResyncRequired()
  }

  function handleFailedAttempt(): void {
    failureCount += 1
    scheduleReconnect()
    onResyncRequired()
  }

  /** Detects a half-open socket, which a change of network leaves behind. */
  function sendHeartbeat(): void {
    if (isAwaitingPong) return scheduleReconnect()
    isAwaitingPong = true
    socket?.send("ping")
  }

  function scheduleReconnect(): void {
    closeConnection()
    reconnectTimeout = setTimeout(
      openConnection,
      getReconnectDelay(failureCount)
    )
  }

  function closeConnection(): void {
    if (heartbeat !== undefined) clearInterval(heartbeat)
    if (reconnectTimeout !== undefined) clearTimeout(reconnectTimeout)
    if (socket) closeSocket(socket)
    socket = undefined
  }

  openConnection()
  return () => {
    isStopped = true
    closeConnection()
  }
}
