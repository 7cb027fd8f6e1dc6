import i18n from "locales/i18n"
import { CancelledError, NetworkError, TimeoutError } from "services/api/errors"
import { recheckConnection } from "services/connectivity/connectivity"

/**
 * Upload progress counts bytes as they enter the socket's buffer, so a slow
 * connection reports none while that buffer drains.
 */
export const STALL_TIMEOUT_MS = 60_000

const RESPONSE_HEADER_NAMES = ["Content-Type", "Retry-After"]

type TransferOptions = {
  /** The body of an upload. Without it, the transfer is a download. */
  formData?: FormData
  signal: AbortSignal
  /** Receives a number from 0 to 1, if the size is known. */
  onProgress(fraction: number): void
}

/**
 * Sends `request` like `sendRequest`, but times out only after STALL_TIMEOUT_MS
 * without progress. It uses XMLHttpRequest, since `fetch` reports no progress.
 */
export function sendTransfer(
  request: Request,
  { formData, signal, onProgress }: TransferOptions
): Promise<Response> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) return reject(new CancelledError())
    const xhr = new XMLHttpRequest()
    let stallTimeout = setTimeout(handleStall, STALL_TIMEOUT_MS)

    function stopWatching(): void {
      clearTimeout(stallTimeout)
      signal.removeEventListener("abort", handleCancel)
    }

    function failTransfer(error: Error): void {
      xhr.abort()
      stopWatching()
      if (error instanceof NetworkError) recheckConnection()
      reject(error)
    }

    function handleCancel(): void {
      failTransfer(new CancelledError())
    }

    function handleStall(): void {
      failTransfer(
        new TimeoutError(`No progress within ${STALL_TIMEOUT_MS} ms`)
      )
    }

    function handleProgress({ loaded, total }: ProgressEvent): void {
      clearTimeout(stallTimeout)
      stallTimeout = setTimeout(handleStall, STALL_TIMEOUT_MS)
      if (total > 0) onProgress(Math.min(loaded / total, 1))
    }

    function handleLoad(): void {
      // The API serves no HTML. A captive portal or a proxy's error page does.
      if (xhr.getResponseHeader("Content-Type")?.includes("text/html")) {
        return failTransfer(
          new NetworkError(`Received HTML with status ${xhr.status}`)
        )
      }
      stopWatching()
      resolve(buildResponse(xhr))
    }

    signal.addEventListener("abort", handleCancel)
    if (formData) xhr.upload.onprogress = handleProgress
    else xhr.onprogress = handleProgress
    xhr.onload = handleLoad
    xhr.onerror = xhr.ontimeout = () =>
      failTransfer(new NetworkError("The transfer failed"))
    openRequest(xhr, request)
    xhr.send(formData)
  })
}

function openRequest(xhr: XMLHttpRequest, request: Request): void {
  xhr.open(request.method, request.url)
  xhr.responseType = "blob"
  request.headers.set("Accept-Language", i18n.language)
  // `send` chooses its own multipart boundary.
  request.headers.delete("Content-Type")
  request.headers.forEach((value: string, name: string) =>
    xhr.setRequestHeader(name, value)
  )
}

function buildResponse(xhr: XMLHttpRequest): Response {
  const headers = new Headers()
  for (const name of RESPONSE_HEADER_NAMES) {
    const value = xhr.getResponseHeader(name)
    if (value) headers.set(name, value)
  }
  return new Response(xhr.response, { status: xhr.status, headers })
}
