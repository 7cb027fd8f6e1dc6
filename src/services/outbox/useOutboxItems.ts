import { useMemo, useSyncExternalStore } from "react"
import { useRuntime } from "services/runtime/useRuntime"
import type { OutboxItem, QueuedMessage, QueuedRequest } from "./types"
import {
  listUnsentVisits,
  listVisitItems,
  type UnsentVisit,
} from "./visitItems"

export function useOutboxItems(): readonly OutboxItem[] {
  const { outbox } = useRuntime()
  return useSyncExternalStore(outbox.changes.subscribe, () => outbox.items)
}

export function useQueuedRequests(): QueuedRequest[] {
  return useOutboxItems().filter((item) => item.kind === "request")
}

export function useQueuedMessages(jobId: string): QueuedMessage[] {
  const items = useOutboxItems()
  return useMemo(
    () =>
      items
        .filter((item) => item.kind === "message")
        .filter((message) => message.jobId === jobId),
    [items, jobId]
  )
}

export function useRejectedMessages(): QueuedMessage[] {
  return useOutboxItems()
    .filter((item) => item.kind === "message")
    .filter((message) => message.refusalReason !== null)
}

/** The visits with a queued start or report, of `jobId` if it is given. */
export function useUnsentVisits(jobId?: string): UnsentVisit[] {
  const items = useOutboxItems()
  return useMemo(
    () => listUnsentVisits(jobId ? listVisitItems(items, jobId) : items),
    [items, jobId]
  )
}
