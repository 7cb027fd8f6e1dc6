import {
  MutationObserver,
  onlineManager,
  QueryClient,
} from "@tanstack/react-query"
import type { Session } from "services/session/Session"
import { createEmitter } from "utils/createEmitter"
import { createUuid } from "utils/createUuid"
import { deliverItem, type DeliveryRuntime, isRejection } from "./deliverItem"
import {
  deleteFiles,
  deleteUnsentData,
  getPhotoNames,
  readItems,
  writeItems,
} from "./storedItems"
import type {
  MessageInput,
  OutboxItem,
  RequestInput,
  SendOutcome,
} from "./types"

type ItemState = Pick<OutboxItem, "queuedAt" | "photos" | "refusalReason">

type UserQueue = {
  userId: string
  /**
   * Separate from the app's client: on reconnect, a client resumes its queries
   * only after its paused mutations have settled, and these retry without
   * limit.
   */
  mutationClient: QueryClient
}

/** The item was deleted, or its user is no longer signed in. */
class ItemRemovedError extends Error {}

function createItemState(photoNames: readonly string[]): ItemState {
  return {
    queuedAt: new Date().toISOString(),
    photos: photoNames.map((storedName) => ({
      storedName,
      clientId: createUuid(),
      uploadId: null,
    })),
    refusalReason: null,
  }
}

/**
 * The signed-in user's unsent requests and messages. An item is on disk when its
 * method returns, and stays there until the server has confirmed it.
 */
export class Outbox {
  /** Emits when `items` changes. */
  readonly changes = createEmitter()
  /** In delivery order. */
  items: readonly OutboxItem[] = []

  private readonly runtime: DeliveryRuntime
  private readonly outcomes = createEmitter<[string, SendOutcome]>()
  private queue: UserQueue | null = null

  constructor(runtime: DeliveryRuntime) {
    this.runtime = runtime
  }

  /** Sends the queue of `session`'s user, until the returned function is called. */
  start(session: Session): () => void {
    this.setUser(session.user?.id)
    const unsubscribeFunctions = [
      session.changes.subscribe(() => this.setUser(session.user?.id)),
      session.ends.subscribe(({ userId, isSignOut }) => {
        if (isSignOut) deleteUnsentData(this.runtime.device.files, userId)
      }),
    ]
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
      this.setUser(undefined)
    }
  }

  /** Resolves after the first attempt, or at once while offline. */
  sendRequest({ photoNames, ...request }: RequestInput): Promise<SendOutcome> {
    const { clientId } = request.body
    this.addItem({
      kind: "request",
      clientId,
      ...request,
      ...createItemState(photoNames),
    })
    if (!onlineManager.isOnline()) return Promise.resolve({ status: "queued" })
    return new Promise((resolve) => {
      const unsubscribe = this.outcomes.subscribe(([itemId, outcome]) => {
        if (itemId !== clientId) return
        unsubscribe()
        resolve(outcome)
      })
    })
  }

  sendMessage({ photoNames, ...message }: MessageInput): void {
    this.addItem({
      kind: "message",
      ...message,
      ...createItemState(photoNames),
    })
  }

  getItem(clientId: string): OutboxItem | undefined {
    return this.items.find((item) => item.clientId === clientId)
  }

  retryItem(clientId: string): void {
    const item = this.getItem(clientId)
    if (item) this.addItem({ ...item, refusalReason: null })
  }

  /** Removes the item `clientId` but keeps its photo files, for a form that edits it. */
  withdrawItem(clientId: string): void {
    this.setItems(this.items.filter((item) => item.clientId !== clientId))
  }

  deleteItem(clientId: string): void {
    const item = this.getItem(clientId)
    if (!item) return
    this.withdrawItem(clientId)
    deleteFiles(this.runtime.device.files, getPhotoNames(item))
  }

  /** A duplicate `clientId` replaces a rejected item, and is otherwise ignored. */
  private addItem(newItem: OutboxItem): void {
    const existingItem = this.getItem(newItem.clientId)
    if (existingItem?.refusalReason === null) return
    this.setItems([
      ...this.items.filter((item) => item !== existingItem),
      newItem,
    ])
    this.submitItem(newItem)
  }

  private updateItem(clientId: string, state: Partial<ItemState>): void {
    this.setItems(
      this.items.map((item) =>
        item.clientId === clientId ? { ...item, ...state } : item
      )
    )
  }

  private setItems(items: readonly OutboxItem[]): void {
    writeItems(this.requireQueue().userId, items)
    this.items = items
    this.changes.emit()
  }

  private requireQueue(): UserQueue {
    if (!this.queue) throw new Error("The outbox requires a signed-in user")
    return this.queue
  }

  private setUser(userId: string | undefined): void {
    if (userId === this.queue?.userId) return
    this.queue?.mutationClient.unmount()
    this.queue = userId ? { userId, mutationClient: new QueryClient() } : null
    this.queue?.mutationClient.mount()
    this.items = userId ? readItems(userId) : []
    this.changes.emit()
    for (const item of this.items) {
      if (item.refusalReason === null) this.submitItem(item)
    }
  }

  private async submitItem(item: OutboxItem): Promise<void> {
    const { clientId } = item
    const queue = this.requireQueue()
    const mutation = new MutationObserver(queue.mutationClient, {
      mutationFn: () => this.attemptDelivery(queue, clientId),
      // Mutations of one scope run one at a time, in the order of submission.
      scope: { id: item.kind === "message" ? item.jobId : clientId },
      retry: true,
      gcTime: 0,
    })
    await mutation.mutate()
    mutation.reset()
  }

  /** Rejects only when the item needs another attempt. */
  private async attemptDelivery(
    queue: UserQueue,
    clientId: string
  ): Promise<void> {
    const requireItem = (): OutboxItem => {
      const item = queue === this.queue && this.getItem(clientId)
      if (!item) throw new ItemRemovedError(`No item has clientId ${clientId}`)
      return item
    }
    try {
      const job = await deliverItem(this.runtime, requireItem(), (photos) =>
        this.updateItem(requireItem().clientId, { photos })
      )
      this.deleteItem(requireItem().clientId)
      if (job) this.outcomes.emit([clientId, { status: "sent", job }])
    } catch (error) {
      if (
        error instanceof Error &&
        isRejection(error) &&
        queue === this.queue
      ) {
        this.updateItem(clientId, { refusalReason: error.message })
        this.outcomes.emit([clientId, { status: "rejected", error }])
        return
      }
      this.outcomes.emit([clientId, { status: "queued" }])
      if (!(error instanceof ItemRemovedError)) throw error
    }
  }
}
