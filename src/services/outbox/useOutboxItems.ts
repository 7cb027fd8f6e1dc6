import { useMemo, useSyncExternalStore } from "react"
import { useRuntime } from "services/runtime/useRuntime"
import type { OutboxItem, QueuedMessage, QueuedRequest } from "./types"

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
