import {
  MutationObserver,
  onlineManager,
  QueryClient,
} from "@tanstack/react-query"
import type { Session } from "services/session/Session"
import { createEmitter } from "utils/createEmitter"
import { deliverItem, type DeliveryRuntime } from "./deliverItem"
import {
  createItemState,
  createRejectedState,
  getScopeId,
  type ItemState,
  serializeContent,
} from "./itemState"
import { getRetryDelay, isPostponement, isRejection } from "./retryPolicy"
import {
  deleteFiles,
  deleteUnsentData,
  getPhotoNames,
  readItems,
  writeItems,
} from "./storedItems"
import type {
  ItemOutcome,
  MessageInput,
  OutboxItem,
  QueuedFileInput,
  RequestInput,
  SelfCheckFixInput,
  SendOutcome,
  VisitReportInput,
  VisitStartInput,
} from "./types"
import {
  applyVisitDelivery,
  isVisitItem,
  listDependentItems,
  listVisitItems,
} from "./visitItems"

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

/**
 * The signed-in user's unsent writes. An item is on disk when its method
 * returns, and stays there until the server has confirmed it.
 */
export class Outbox {
  /** Emits when `items` changes. */
  readonly changes = createEmitter()
  /** In delivery order. */
  items: readonly OutboxItem[] = []

  private readonly runtime: DeliveryRuntime
  private readonly outcomes = createEmitter<[string, ItemOutcome]>()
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
      ...createItemState(photoNames.map((storedName) => ({ storedName }))),
    })
    // The response to a request always has its job.
    return this.waitForOutcome(clientId) as Promise<SendOutcome>
  }

  /** Like `sendRequest`, but also resolves at once behind another item of the job. */
  sendVisitItem(
    input: VisitStartInput | VisitReportInput,
    files: readonly QueuedFileInput[] = []
  ): Promise<ItemOutcome> {
    this.addItem({ ...input, ...createItemState(files) })
    const nextItem = listVisitItems(this.items, input.jobId).find(
      (item) => item.refusalReason === null
    )
    return nextItem?.clientId === input.clientId
      ? this.waitForOutcome(input.clientId)
      : Promise.resolve({ status: "queued" })
  }

  sendMessage({ photoNames, ...message }: MessageInput): void {
    this.addItem({
      kind: "message",
      ...message,
      ...createItemState(photoNames.map((storedName) => ({ storedName }))),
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

  /** Sends a rejected item again, with the changes in `review`. */
  retryItem(
    clientId: string,
    review: Pick<
      MessageInput & VisitStartInput,
      "expectedValues" | "isTimeOmitted"
    > = {}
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

  private waitForOutcome(clientId: string): Promise<ItemOutcome> {
    if (!onlineManager.isOnline()) return Promise.resolve({ status: "queued" })
    return new Promise((resolve) => {
      const unsubscribe = this.outcomes.subscribe(([itemId, outcome]) => {
        if (itemId !== clientId) return
        unsubscribe()
        resolve(outcome)
      })
    })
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
      if (isVisitItem(item)) {
        this.setItems(applyVisitDelivery(this.items, item, job))
      }
      this.outcomes.emit([clientId, { status: "sent", job }])
    } catch (error) {
      if (!signal.aborted) this.handleFailure(item, error as Error)
    }
  }

  /** Stores the reason for `error`, and rethrows it unless it is permanent. */
  private handleFailure(item: OutboxItem, error: Error): void {
    const { clientId } = item
    if (isRejection(error)) {
      for (const dependentItem of listDependentItems(this.items, item)) {
        this.cancelDelivery(dependentItem.clientId)
        this.updateItem(dependentItem.clientId, createRejectedState(error))
      }
      this.updateItem(clientId, createRejectedState(error))
      this.outcomes.emit([clientId, { status: "rejected", error }])
      return
    }
    const delayReason = isPostponement(error) ? error.message : undefined
    this.updateItem(clientId, { delayReason })
    this.outcomes.emit([clientId, { status: "queued" }])
    throw error
  }
}
