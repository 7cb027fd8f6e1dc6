import {
  MutationObserver,
  onlineManager,
  QueryClient,
} from "@tanstack/react-query"
import type { Session } from "services/session/Session"
import { createEmitter } from "utils/createEmitter"
import { createUuid } from "utils/createUuid"
import { deliverItem, type DeliveryRuntime } from "./deliverItem"
import { getRetryDelay, isPostponement, isRejection } from "./retryPolicy"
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
  SelfCheckFixInput,
  SendOutcome,
} from "./types"

type ItemState = Pick<
  OutboxItem,
  "queuedAt" | "photos" | "refusalReason" | "delayReason"
>

type UserQueue = {
  userId: string
  /**
   * Separate from the app's client: on reconnect, a client resumes its queries
   * only after its paused mutations have settled, and these retry without
   * limit.
   */
  mutationClient: QueryClient
  /** The controller of each submitted item's delivery, by `clientId`. */
  controllers: Map<string, AbortController>
}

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

/** Items of one scope are sent one at a time, in order. Text never waits for a photo. */
function getScopeId(item: OutboxItem): string {
  if (item.kind !== "message") return item.clientId
  return `${item.jobId}.${item.photos.length > 0 ? "photo" : "text"}`
}

function serializeContent(item: OutboxItem): string {
  const content = item.kind === "message" ? item.text : item.body
  return JSON.stringify([content, getPhotoNames(item)])
}

/**
 * The signed-in user's unsent requests, messages and self-check fixes. An item is on
 * disk when its method returns, and stays there until the server has confirmed it.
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

  sendSelfCheckFix(fix: SelfCheckFixInput): void {
    this.addItem({
      kind: "selfCheckFix",
      clientId: fix.body.clientId,
      ...fix,
      ...createItemState([]),
    })
  }

  getItem(clientId: string): OutboxItem | undefined {
    return this.items.find((item) => item.clientId === clientId)
  }

  /** Sends a rejected item again. A message takes the `expectedValues` of `review`. */
  retryItem(
    clientId: string,
    review: Pick<MessageInput, "expectedValues"> = {}
  ): void {
    const item = this.getItem(clientId)
    if (item) this.addItem({ ...item, ...review, refusalReason: null })
  }

  /** Removes the item `clientId` but keeps its photo files, for a form that edits it. */
  withdrawItem(clientId: string): void {
    this.cancelDelivery(clientId)
    this.setItems(this.items.filter((item) => item.clientId !== clientId))
  }

  deleteItem(clientId: string): void {
    const item = this.getItem(clientId)
    if (!item) return
    this.withdrawItem(clientId)
    deleteFiles(this.runtime.device.files, getPhotoNames(item))
  }

  /** A duplicate `clientId` replaces a rejected or edited item, and is otherwise ignored. */
  private addItem(newItem: OutboxItem): void {
    const existingItem = this.getItem(newItem.clientId)
    const isRepeat =
      existingItem?.refusalReason === null &&
      serializeContent(existingItem) === serializeContent(newItem)
    if (isRepeat) return
    this.cancelDelivery(newItem.clientId)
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
    this.queue?.controllers.forEach((controller) => controller.abort())
    this.queue?.mutationClient.unmount()
    this.queue = userId
      ? { userId, mutationClient: new QueryClient(), controllers: new Map() }
      : null
    this.queue?.mutationClient.mount()
    this.items = userId ? readItems(userId) : []
    this.changes.emit()
    for (const item of this.items) {
      if (item.refusalReason === null) this.submitItem(item)
    }
  }

  private async submitItem(item: OutboxItem): Promise<void> {
    const { clientId } = item
    const { mutationClient, controllers } = this.requireQueue()
    const controller = new AbortController()
    controllers.set(clientId, controller)
    const mutation = new MutationObserver(mutationClient, {
      mutationKey: [clientId],
      mutationFn: () => this.attemptDelivery(clientId, controller.signal),
      scope: { id: getScopeId(item) },
      retry: true,
      retryDelay: getRetryDelay,
      gcTime: 0,
    })
    await mutation.mutate()
    mutation.reset()
  }

  private cancelDelivery(clientId: string): void {
    const { mutationClient, controllers } = this.requireQueue()
    controllers.get(clientId)?.abort()
    controllers.delete(clientId)
    // A mutation that waits to retry would block its scope until then.
    const mutationCache = mutationClient.getMutationCache()
    for (const mutation of mutationCache.findAll({ mutationKey: [clientId] })) {
      mutationCache.remove(mutation)
    }
    mutationClient.resumePausedMutations()
  }

  /** Rejects only when the item needs another attempt. */
  private async attemptDelivery(
    clientId: string,
    signal: AbortSignal
  ): Promise<void> {
    const item = this.getItem(clientId)
    if (!item || signal.aborted) return
    try {
      const job = await deliverItem(this.runtime, item, {
        signal,
        savePhotos: (photos) => {
          if (!signal.aborted) this.updateItem(clientId, { photos })
        },
      })
      if (signal.aborted) return
      this.deleteItem(clientId)
      if (job) this.outcomes.emit([clientId, { status: "sent", job }])
    } catch (error) {
      if (!signal.aborted) this.handleFailure(clientId, error as Error)
    }
  }

  /** Stores the reason for `error`, and rethrows it unless it is permanent. */
  private handleFailure(clientId: string, error: Error): void {
    const delayReason = isPostponement(error) ? error.message : undefined
    if (isRejection(error)) {
      this.updateItem(clientId, { delayReason, refusalReason: error.message })
      this.outcomes.emit([clientId, { status: "rejected", error }])
      return
    }
    this.updateItem(clientId, { delayReason })
    this.outcomes.emit([clientId, { status: "queued" }])
    throw error
  }
}
