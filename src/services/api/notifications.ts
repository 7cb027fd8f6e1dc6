import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useIsViewedOnline } from "hooks/useIsViewedOnline"
import { useEffect } from "react"
import { useRuntime } from "services/runtime/useRuntime"
import { type ApiClient, readData } from "./client"
import type { Schemas } from "./types"
import { useApiQuery } from "./useApiQuery"
import { runWrite } from "./writes"

export type Notification = Schemas["Notification"]
export type NotificationPreference = Schemas["NotificationPreference"]
export type NotificationSettings = Schemas["NotificationSettings"]

export function fetchNotification(
  api: ApiClient,
  notificationId: string
): Promise<Notification> {
  const params = { path: { notificationId } }
  return readData(api.GET("/notifications/{notificationId}", { params }))
}

/** Marks one notification, one job's, or with `{}` all as read. Errors are not shown. */
export function useMarkNotificationsRead(): UseMutationResult<
  unknown,
  Error,
  Schemas["NotificationReadInputRequest"]
> {
  const runtime = useRuntime()
  return useMutation({
    mutationFn: (body) =>
      runWrite(runtime, "POST /notifications/read", (send) => send({ body })),
  })
}

export function useJobUnreadCounts(
  jobId: string
): UseQueryResult<Schemas["UnreadCounts"]> {
  return useApiQuery("/me/unread-counts", { params: { query: { jobId } } })
}

/** Marks the job's notifications read while its screen is in view. */
export function useMarkJobNotificationsRead(jobId: string): void {
  const isViewed = useIsViewedOnline()
  const { data, dataUpdatedAt } = useJobUnreadCounts(jobId)
  const { mutate } = useMarkNotificationsRead()
  useEffect(() => {
    if (isViewed && data?.hasJobNotifications) mutate({ jobId })
    // A notification that arrives just after the write leaves `data` unchanged.
  }, [isViewed, data, dataUpdatedAt, jobId, mutate])
}
