import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useIsViewedOnline } from "hooks/useIsViewedOnline"
import { useEffect } from "react"
import { useApi, useRuntime } from "services/runtime/useRuntime"
import { type ApiClient, readData } from "./client"
import { type PagedQuery, usePagedQuery } from "./pagination"
import { getQueryKey, invalidatePaths } from "./queryKeys"
import type { ApiPath, Schemas } from "./types"
import { useApiMutation } from "./useApiMutation"

export type Notification = Schemas["Notification"]
export type NotificationPreference = Schemas["NotificationPreference"]
export type NotificationSettings = Schemas["NotificationSettings"]

/** The routes whose responses change when something arrives or is read. */
export const UNREAD_PATHS: ApiPath[] = ["/notifications", "/me/unread-counts"]

const SETTINGS_QUERY_KEY = getQueryKey("/me/notification-settings")

export function fetchNotification(
  api: ApiClient,
  notificationId: string
): Promise<Notification> {
  const params = { path: { notificationId } }
  return readData(api.GET("/notifications/{notificationId}", { params }))
}

export function useNotifications(): PagedQuery<Notification> {
  const api = useApi()
  return usePagedQuery({
    queryKey: getQueryKey("/notifications"),
    fetchPage: (query) =>
      readData(api.GET("/notifications", { params: { query } })),
  })
}

export function useUnreadCounts(): UseQueryResult<Schemas["UnreadCounts"]> {
  const api = useApi()
  return useQuery({
    queryKey: getQueryKey("/me/unread-counts"),
    queryFn: () => readData(api.GET("/me/unread-counts")),
  })
}

/** Marks one notification, one job's, or with `{}` all. A failure shows nothing. */
export function useMarkNotificationsRead(): UseMutationResult<
  unknown,
  Error,
  Schemas["NotificationReadInputRequest"]
> {
  const { api, queryClient } = useRuntime()
  return useMutation({
    mutationFn: (body) => readData(api.POST("/notifications/read", { body })),
    onSuccess: () => invalidatePaths(queryClient, UNREAD_PATHS),
  })
}

/** Marks the job's notifications read while its screen is in view. */
export function useMarkJobNotificationsRead(jobId: string): void {
  const isViewed = useIsViewedOnline()
  const unreadCount = useUnreadCounts().data?.notificationCount ?? 0
  const { mutate } = useMarkNotificationsRead()
  useEffect(() => {
    if (isViewed && unreadCount > 0) mutate({ jobId })
  }, [isViewed, unreadCount, jobId, mutate])
}

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  const api = useApi()
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => readData(api.GET("/me/notification-settings")),
  })
}

export function useSetNotificationPreference(): UseMutationResult<
  NotificationSettings,
  Error,
  NotificationPreference
> {
  const { api, queryClient } = useRuntime()
  return useApiMutation({
    mutationFn: (body: NotificationPreference) =>
      readData(api.POST("/me/notification-settings", { body })),
    onSuccess: (settings) =>
      queryClient.setQueryData(SETTINGS_QUERY_KEY, settings),
  })
}
