type ProgressListener = (event: { loaded: number; total: number }) => void

const activeRequests = new Set<FakeXmlHttpRequest>()

/** The part of XMLHttpRequest that transfers use, on `fetch` and its injected faults. */
export class FakeXmlHttpRequest {
  readonly upload: { onprogress?: ProgressListener } = {}
  onprogress?: ProgressListener
  onload?: () => void
  onerror?: () => void
  status = 0
  response: Blob | null = null

  private method = "GET"
  private url = ""
  private readonly headers = new Headers()
  private readonly controller = new AbortController()
  private responseHeaders = new Headers()

  open(method: string, url: string): void {
    this.method = method
    this.url = url
  }

  setRequestHeader(name: string, value: string): void {
    this.headers.set(name, value)
  }

  getResponseHeader(name: string): string | null {
    return this.responseHeaders.get(name)
  }

  async send(body?: FormData): Promise<void> {
    const { method, headers, controller } = this
    activeRequests.add(this)
    try {
      const request = new Request(this.url, { method, headers, body })
      const response = await fetch(request, { signal: controller.signal })
      this.status = response.status
      this.responseHeaders = response.headers
      this.response = await response.blob()
      if (activeRequests.delete(this)) this.onload?.()
    } catch {
      if (activeRequests.delete(this)) this.onerror?.()
    }
  }

  abort(): void {
    activeRequests.delete(this)
    this.controller.abort()
  }
}

/** Emits a progress event of `percent` on every transfer in flight. */
export function reportTransferProgress(percent: number): void {
  for (const { upload, onprogress } of activeRequests) {
    const listener = upload.onprogress ?? onprogress
    listener?.({ loaded: percent, total: 100 })
  }
}
