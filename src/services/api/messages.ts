import { useMutation, useQuery } from "@tanstack/react-query"
import { useIsViewedOnline } from "hooks/useIsViewedOnline"
import { useEffect } from "react"
import { useApi, useRuntime } from "services/runtime/useRuntime"
import { readData } from "./client"
import { patchJobRow } from "./jobCache"
import {
  fetchMessagePage,
  getMessagesQueryKey,
  type Message,
} from "./messageCache"
import { UNREAD_PATHS } from "./notifications"
import { type PagedQuery, usePagedQuery } from "./pagination"
import { getQueryKey, invalidatePaths } from "./queryKeys"

export type { Message }

export function useMessages(jobId: string): PagedQuery<Message> {
  const api = useApi()
  return usePagedQuery({
    queryKey: getMessagesQueryKey(jobId),
    fetchPage: (pageParams) => fetchMessagePage(api, jobId, pageParams),
    // Adding a sent message marks the thread fresh, even if it lacks others.
    staleTime: 0,
  })
}

/** Also loads the thread, so that its tab opens with no wait, and offline. */
export function useUnreadMessageCount(jobId: string): number {
  const api = useApi()
  useMessages(jobId)
  const { data } = useQuery({
    queryKey: getQueryKey("/me/unread-counts", { jobId }),
    queryFn: () =>
      readData(api.GET("/me/unread-counts", { params: { query: { jobId } } })),
  })
  return data?.messageCount ?? 0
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
      readData(
        runtime.api.POST("/jobs/{jobId}/messages/read", {
          params: { path: { jobId } },
          body: { lastMessageId: messageId },
        })
      ),
    async onSuccess() {
      patchJobRow(runtime, jobId, { unreadMessageCount: 0 })
      // Invalidation does not restart a first fetch, which may predate this write.
      await runtime.queryClient.cancelQueries({
        queryKey: getQueryKey("/me/unread-counts"),
      })
      invalidatePaths(runtime.queryClient, UNREAD_PATHS)
    },
  })
  useEffect(() => {
    if (isViewed && lastMessageId) mutate(lastMessageId)
  }, [isViewed, lastMessageId, mutate])
}
