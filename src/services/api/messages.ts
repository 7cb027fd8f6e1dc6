import { useMutation } from "@tanstack/react-query"
import { useIsViewedOnline } from "hooks/useIsViewedOnline"
import { useEffect } from "react"
import { useRuntime } from "services/runtime/useRuntime"
import { patchJobRow } from "./jobCache"
import type { Message } from "./messageCache"
import { useJobUnreadCounts } from "./notifications"
import { type PagedQuery, usePagedQuery } from "./pagination"
import { runWrite } from "./writes"

export type { Message }

export function useMessages(jobId: string): PagedQuery<Message> {
  return usePagedQuery("/jobs/{jobId}/messages", {
    params: { path: { jobId } },
    // Adding a sent message marks the thread fresh, even if it lacks others.
    staleTime: 0,
  })
}

/** Also prefetches the thread of `jobId`, for the Messages tab and offline use. */
export function useUnreadMessageCount(jobId: string): number {
  useMessages(jobId)
  return useJobUnreadCounts(jobId).data?.messageCount ?? 0
}

/** Marks the thread read up to `lastMessageId` while its screen is in view. */
export function useMarkMessagesRead(
  jobId: string,
  lastMessageId: string | undefined
): void {
  const runtime = useRuntime()
  const isViewed = useIsViewedOnline()
  const { mutate } = useMutation({
    mutationFn: (messageId: string) =>
      runWrite(runtime, "POST /jobs/{jobId}/messages/read", async (send) => {
        await send({
          params: { path: { jobId } },
          body: { lastMessageId: messageId },
        })
        patchJobRow(runtime, jobId, { unreadMessageCount: 0 })
      }),
  })
  useEffect(() => {
    if (isViewed && lastMessageId) mutate(lastMessageId)
  }, [isViewed, lastMessageId, mutate])
}
