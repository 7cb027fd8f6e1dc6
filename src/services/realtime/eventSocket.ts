import type { Schemas } from "services/api/types"

export type SocketEvent = Schemas["SocketEvent"]

/**
 * The period whose events may have been missed.
 * - "connection": before the first attempt, which succeeded.
 * - "handshake": during that attempt.
 * - "expiry": after the server closed the socket because of its age.
 * - "reconnection": before any other attempt that succeeded.
 * - "poll": a POLL_INTERVAL_MS of failed attempts. The app therefore still updates on a
 *   network that blocks WebSockets, and detects a session that has been revoked.
 */
type ResyncCause =
  "connection" | "handshake" | "expiry" | "reconnection" | "poll"

type EventSocketOptions = {
  apiUrl: string
  /** Resolves to an unexpired token. */
  getAccessToken(): Promise<string>
  /** Replaces `getAccessToken` after the server closed the socket as unauthenticated. */
  refreshAccessToken(): Promise<string>
  onEvent(event: SocketEvent): void
  onResyncRequired(cause: ResyncCause): void
  /** Called instead, if the handshake or a server restart missed no event. */
  onResume(): void
}

export const HEARTBEAT_INTERVAL_MS = 25_000
const MIN_RECONNECT_DELAY_MS = 1_000
const MAX_RECONNECT_DELAY_MS = 30_000
const RESTART_JITTER_MS = 20_000
const POLL_INTERVAL_MS = 45_000
const RESTART_CLOSE_CODE = 1012
const UNAUTHENTICATED_CLOSE_CODE = 4401

/** Exponential backoff with jitter. */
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
  refreshAccessToken,
  onEvent,
  onResyncRequired,
  onResume,
}: EventSocketOptions): () => void {
  let socket: WebSocket | undefined
  let heartbeat: ReturnType<typeof setInterval> | undefined
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0
  let nextPollAtMs = 0
  let pingSentAtMs = 0
  /** The start of the current gap. Undefined if the next connection must resync. */
  let syncedAtMs: number | undefined = Date.now()
  let isFirstAttempt = true
  let hasExpired = false
  let isRefreshRequired = false
  let isAwaitingPong = false
  let isResuming = false
  let isStopped = false

  async function openConnection(): Promise<void> {
    const [token] = await Promise.allSettled([
      isRefreshRequired ? refreshAccessToken() : getAccessToken(),
    ])
    if (isStopped) return
    if (token.status === "rejected") return handleFailedAttempt()
    isRefreshRequired = false
    const url = `${apiUrl.replace(/^http/, "ws")}/events`
    socket = new WebSocket(url, ["bearer", token.value])
    socket.onopen = handleOpen
    socket.onclose = handleFailedAttempt
    socket.onmessage = ({ data }) => handleEvent(JSON.parse(data))
  }

  function handleOpen(): void {
    failureCount = 0
    heartbeat = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS)
    if (socket) socket.onclose = ({ code }) => handleDisconnect(code)
    isResuming = syncedAtMs !== undefined
    sendPing(isResuming ? "resume" : "ping")
    if (!isResuming) onResyncRequired(hasExpired ? "expiry" : "reconnection")
    else if (isFirstAttempt) onResyncRequired("connection")
  }

  function handleEvent(event: SocketEvent): void {
    isAwaitingPong = false
    if (event.type !== "pong") return onEvent(event)
    const gapMs = Date.now() - (syncedAtMs ?? 0)
    syncedAtMs = pingSentAtMs
    if (!isResuming) return
    isResuming = false
    const idleMs = (event.idleSeconds ?? 0) * 1000
    // The gap is negative after the phone's clock is set back.
    if (gapMs >= 0 && gapMs < idleMs) onResume()
    else onResyncRequired(isFirstAttempt ? "handshake" : "reconnection")
  }

  function handleDisconnect(closeCode?: number): void {
    hasExpired = closeCode === UNAUTHENTICATED_CLOSE_CODE
    isRefreshRequired = hasExpired
    nextPollAtMs = Date.now() + POLL_INTERVAL_MS
    const isRestart = closeCode === RESTART_CLOSE_CODE
    // The resync also repairs an event that the server failed to publish.
    if (!isRestart) syncedAtMs = undefined
    // A restart closes every phone's socket at the same time.
    scheduleReconnect(isRestart ? RESTART_JITTER_MS * Math.random() : 0)
  }

  function handleFailedAttempt(): void {
    failureCount += 1
    if (isFirstAttempt) syncedAtMs = undefined
    scheduleReconnect()
    if (Date.now() < nextPollAtMs) return
    nextPollAtMs = Date.now() + POLL_INTERVAL_MS
    onResyncRequired("poll")
  }

  /** Detects a half-open socket, which a change of network leaves behind. */
  function sendHeartbeat(): void {
    if (isAwaitingPong) return handleDisconnect()
    sendPing("ping")
  }

  /** The pong to "resume" has `idleSeconds`. */
  function sendPing(frame: "ping" | "resume"): void {
    isAwaitingPong = true
    pingSentAtMs = Date.now()
    socket?.send(frame)
  }

  function scheduleReconnect(extraDelayMs = 0): void {
    isFirstAttempt = false
    closeConnection()
    reconnectTimeout = setTimeout(
      openConnection,
      getReconnectDelay(failureCount) + extraDelayMs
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
