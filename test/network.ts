// Replaces the network APIs and NetInfo with versions that inject faults.
import { setImmediate } from "node:timers/promises"
import NetInfo, { type NetInfoState } from "@react-native-community/netinfo"
import { onlineManager } from "@tanstack/react-query"
import { act } from "@testing-library/react-native"
import { createEmitter } from "utils/createEmitter"
import NodeWebSocket from "ws"
import { FakeXmlHttpRequest } from "./FakeXmlHttpRequest"
import {
  formatRequestLine,
  matchesPattern,
  type RequestPattern,
  SERVER_ERROR,
} from "./requestPatterns"

type RequestHandler = (
  request: Request,
  init?: RequestInit
) => Promise<Response>
type SentRequest = { requestLine: string; status?: number }
type Connection = "online" | "offline" | "captivePortal"

const nodeFetch = globalThis.fetch
const connectionChanges = createEmitter<NetInfoState>()
const openSockets = new Set<NodeWebSocket>()
const interceptors = new Set<{
  pattern: RequestPattern
  handle: RequestHandler
}>()
const pendingRequestRejecters = new Set<(error: Error) => void>()
const serverResponses = new Set<Promise<Response>>()
let connection: Connection = "online"
let sentRequests: SentRequest[] = []

function throwNetworkError(): never {
  throw new TypeError("Network request failed")
}

/** Reads the whole body, as React Native does. An unread body keeps its socket open. */
async function bufferResponse(response: Response): Promise<Response> {
  const body = response.body && (await response.arrayBuffer())
  const bufferedResponse = new Response(body, response)
  // Node's `json` creates objects outside Jest's realm. Libraries treat those as class
  // instances, so a form would mutate its cached `defaultValues` instead of a copy.
  return Object.assign(bufferedResponse, {
    json: async () => JSON.parse(await bufferedResponse.text()),
  })
}

function sendToServer(request: Request, init?: RequestInit): Promise<Response> {
  const response = nodeFetch(request, init).then(bufferResponse)
  serverResponses.add(response)
  return response
}

async function fetchWithFaults(
  input: RequestInfo | URL,
  init?: RequestInit
): Promise<Response> {
  if (connection === "offline") throwNetworkError()
  if (connection === "captivePortal") {
    return new Response("<h1>Guest Wi-Fi</h1>", {
      headers: { "Content-Type": "text/html" },
    })
  }
  const request =
    input instanceof Request ? input : new Request(String(input), init)
  const requestLine = formatRequestLine(request.method, request.url)
  const sentRequest: SentRequest = { requestLine }
  sentRequests.push(sentRequest)
  const interceptor = [...interceptors].find(({ pattern }) =>
    matchesPattern(requestLine, pattern)
  )
  const handleRequest = interceptor?.handle ?? sendToServer
  return new Promise((resolve, reject) => {
    pendingRequestRejecters.add(reject)
    handleRequest(request, init)
      .then((response) => {
        sentRequest.status = response.status
        resolve(response)
      }, reject)
      .finally(() => pendingRequestRejecters.delete(reject))
  })
}

class WebSocketWithFaults extends NodeWebSocket {
  constructor(
    url: string,
    protocols?: string[] | null,
    options?: NodeWebSocket.ClientOptions
  ) {
    super(url, protocols ?? [], options)
    openSockets.add(this)
    this.on("close", () => openSockets.delete(this))
    // Node throws on an error event without a listener, and React Native does not.
    this.on("error", () => {})
    if (connection !== "online") this.terminate()
  }
}

/** A socket whose handshake neither succeeds nor fails. */
class PendingWebSocket {
  close(): void {}
}

function getNetInfoState(): NetInfoState {
  return {
    isConnected: connection !== "offline",
    isInternetReachable: connection === "online",
  } as NetInfoState
}

function dropSockets(): void {
  openSockets.forEach((socket) => socket.terminate())
}

function setConnection(nextConnection: Connection): void {
  connection = nextConnection
  if (connection !== "online") dropSockets()
  act(() => connectionChanges.emit(getNetInfoState()))
}

/** Sends matching requests to `handle`, until the returned function is called. */
function interceptRequests(
  pattern: RequestPattern,
  handle: RequestHandler
): () => void {
  const interceptor = { pattern, handle }
  interceptors.add(interceptor)
  return () => {
    interceptors.delete(interceptor)
  }
}

function interceptNextRequest(
  pattern: RequestPattern,
  handle: RequestHandler
): void {
  const stopIntercepting = interceptRequests(pattern, (request, init) => {
    stopIntercepting()
    return handle(request, init)
  })
}

function findRequests(pattern: RequestPattern): SentRequest[] {
  return sentRequests.filter(({ requestLine }) =>
    matchesPattern(requestLine, pattern)
  )
}

export const network = {
  goOffline: (): void => setConnection("offline"),
  goOnline: (): void => setConnection("online"),
  /** Every request gets a sign-in page with status 200, until `goOnline`. */
  enterCaptivePortal: (): void => setConnection("captivePortal"),
  dropSockets,
  /** Keeps new sockets connecting, so that no resync refetches a failed query. */
  holdSockets(): void {
    Object.assign(globalThis, { WebSocket: PendingWebSocket })
  },
  hasOpenSocket: (): boolean =>
    [...openSockets].some((socket) => socket.readyState === NodeWebSocket.OPEN),
  interceptRequests,

  /** Returns an API error for `pattern`, until the returned function is called. */
  failRequests(
    pattern: RequestPattern,
    { status, ...body } = SERVER_ERROR
  ): () => void {
    return interceptRequests(pattern, async () =>
      Response.json(body, { status })
    )
  },

  /** Delays requests that match `pattern` until the returned function is called. */
  holdRequests(pattern: RequestPattern): () => void {
    const releases = createEmitter()
    const stopIntercepting = interceptRequests(
      pattern,
      async (request, init) => {
        await new Promise<void>((resolve) => releases.subscribe(resolve))
        return sendToServer(request, init)
      }
    )
    return () => {
      stopIntercepting()
      releases.emit()
    }
  },

  /** Delivers the next request that matches `pattern`, and drops its response. */
  loseNextResponse(pattern: RequestPattern): void {
    interceptNextRequest(pattern, (request) =>
      sendToServer(request).then(throwNetworkError)
    )
  },

  /** Makes the server page the lists that match `pattern` by `pageSize` rows. */
  limitPageSize(pattern: RequestPattern, pageSize: number): void {
    interceptRequests(pattern, (request, init) => {
      const url = new URL(request.url)
      url.searchParams.set("pageSize", String(pageSize))
      return sendToServer(new Request(url, { headers: request.headers }), init)
    })
  },

  /** Fails the next request that matches `pattern` immediately with a timeout. */
  timeOutNextRequest(pattern: RequestPattern): void {
    interceptNextRequest(pattern, async (_request, init) => {
      Object.defineProperty(init?.signal, "aborted", { value: true })
      throw new Error("Aborted")
    })
  },

  hasPendingRequest: (): boolean => pendingRequestRejecters.size > 0,

  /** Lists the method and path of each request so far, oldest first. */
  listRequests: (): string[] =>
    sentRequests.map(({ requestLine }) => requestLine),

  countRequests: (pattern: RequestPattern): number =>
    findRequests(pattern).length,

  listResponseStatuses: (pattern: RequestPattern): number[] =>
    findRequests(pattern).flatMap(({ status }) => status ?? []),
}

/** Fails the pending requests, and those that the app sends in reaction. */
export async function failPendingRequests(): Promise<void> {
  connection = "offline"
  // A closing socket would wait up to 30 seconds for the server's close frame.
  dropSockets()
  pendingRequestRejecters.forEach((reject) =>
    reject(new TypeError("The test has ended"))
  )
  pendingRequestRejecters.clear()
  await Promise.allSettled(serverResponses)
  serverResponses.clear()
  await setImmediate()
  connection = "online"
}

export function resetNetwork(): void {
  connection = "online"
  sentRequests = []
  interceptors.clear()
  onlineManager.setOnline(true)
  Object.assign(globalThis, {
    fetch: fetchWithFaults,
    WebSocket: WebSocketWithFaults,
    XMLHttpRequest: FakeXmlHttpRequest,
  })
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    listener(getNetInfoState())
    return connectionChanges.subscribe(listener)
  })
}
