import i18n from "locales/i18n"
import { recheckConnection } from "services/connectivity/connectivity"
import { NetworkError, TimeoutError } from "./errors"
import { recordServerTime } from "./serverClock"

const REQUEST_TIMEOUT_MS = 15_000

/** The most events that a job's detail holds. `/jobs/{jobId}/events` has them all. */
export const JOB_EVENT_LIMIT = 50

/** Sends `request`, and throws a NetworkError unless the response is from the API. */
export async function sendRequest(request: Request): Promise<Response> {
  request.headers.set("Accept-Language", i18n.language)
  request.headers.set("X-Event-Limit", String(JOB_EVENT_LIMIT))
  const controller = new AbortController()
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
  const sentAtMs = Date.now()
  try {
    const response = await fetch(request, { signal: controller.signal })
    // The API serves no HTML. A captive portal or a proxy's error page does.
    if (response.headers.get("Content-Type")?.includes("text/html")) {
      throw new Error(`Received HTML with status ${response.status}`)
    }
    recordServerTime(response, sentAtMs)
    return response
  } catch (error) {
    recheckConnection()
    throw controller.signal.aborted
      ? new TimeoutError(`No response within ${REQUEST_TIMEOUT_MS} ms`)
      : new NetworkError(String(error))
  } finally {
    clearTimeout(timeout)
  }
}
