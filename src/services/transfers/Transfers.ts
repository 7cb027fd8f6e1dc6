import type { Session } from "services/session/Session"
import { createEmitter } from "utils/createEmitter"
import { sendTransfer } from "./sendTransfer"

export type TransferContext = {
  /** The file's one-based position among those that are sent together. */
  position?: { current: number; total: number }
  /** The queued message that renders this transfer, instead of `TransferBanner`. */
  messageClientId?: string
  signal?: AbortSignal
}

export type Transfer = Omit<TransferContext, "signal"> & {
  direction: "upload" | "download"
  /** From 0 to 1, or null while the progress is unknown. */
  fraction: number | null
  controller: AbortController
}

/** The uploads and downloads in progress. */
export class Transfers {
  /** Emits when `items` changes. */
  readonly changes = createEmitter()
  /** Newest first. */
  items: readonly Transfer[] = []

  private readonly session: Session

  constructor(session: Session) {
    this.session = session
  }

  /** Sends `request` with the session's token. `formData` makes it an upload. */
  async sendRequest(
    request: Request,
    {
      formData,
      signal,
      ...context
    }: TransferContext & { formData?: FormData } = {}
  ): Promise<Response> {
    const controller = new AbortController()
    const cancelTransfer = () => controller.abort()
    if (signal?.aborted) cancelTransfer()
    signal?.addEventListener("abort", cancelTransfer)
    const direction = formData ? "upload" : "download"
    this.setItems([
      { ...context, direction, fraction: null, controller },
      ...this.items,
    ])
    try {
      return await this.session.sendAuthorizedRequest(request, (attempt) =>
        sendTransfer(attempt, {
          formData,
          signal: controller.signal,
          onProgress: (fraction) => this.setFraction(controller, fraction),
        })
      )
    } finally {
      signal?.removeEventListener("abort", cancelTransfer)
      this.setItems(this.items.filter((item) => item.controller !== controller))
    }
  }

  cancelAll(): void {
    this.items.forEach(({ controller }) => controller.abort())
  }

  private setFraction(controller: AbortController, fraction: number): void {
    this.setItems(
      this.items.map((item) =>
        item.controller === controller ? { ...item, fraction } : item
      )
    )
  }

  private setItems(items: readonly Transfer[]): void {
    this.items = items
    this.changes.emit()
  }
}
