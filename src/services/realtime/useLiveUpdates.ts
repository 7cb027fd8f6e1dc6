import { useIsInForeground } from "hooks/useIsInForeground"
import { useIsOnline } from "hooks/useIsOnline"
import { useEffect } from "react"
import { patchJobRow, refreshJob, syncJobs } from "services/api/jobCache"
import { MAINTENANCE_PATHS } from "services/api/maintenancePaths"
import { fetchNewMessages } from "services/api/messageCache"
import { UNREAD_PATHS } from "services/api/notifications"
import { invalidatePaths } from "services/api/queryKeys"
import type { Runtime } from "services/runtime/runtime"
import { useRuntime } from "services/runtime/useRuntime"
import { createEmitter } from "utils/createEmitter"
import { openEventSocket, type SocketEvent } from "./eventSocket"

/** Emits the ID of each new notification that the user has not muted. */
export const newNotificationIds = createEmitter<string>()

/** Keeps the cache current while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const runtime = useRuntime()
  const isOnline = useIsOnline()
  const isInForeground = useIsInForeground()

  useEffect(() => {
    if (!isOnline || !isInForeground) return
    return openEventSocket({
      apiUrl: runtime.device.apiUrl,
      // A revoked session fails here, which returns the user to sign-in.
      getAccessToken: () => runtime.session.refreshAccessToken(),
      onEvent: (event) => applyEvent(runtime, event),
      onResyncRequired: () => fetchMissedChanges(runtime),
    })
  }, [runtime, isOnline, isInForeground])
}

function fetchMissedChanges(runtime: Runtime): void {
  syncJobs(runtime)
  invalidatePaths(runtime.queryClient, [
    "/jobs/{jobId}",
    "/jobs/{jobId}/messages",
    ...UNREAD_PATHS,
  ])
}

function applyEvent(runtime: Runtime, event: SocketEvent): void {
  const { type, jobId, notificationId } = event
  if (type === "job_changed" && jobId) {
    refreshJob(runtime, jobId)
    syncJobs(runtime)
  } else if (type === "message_created" && jobId) {
    fetchNewMessages(runtime, jobId)
    syncJobs(runtime)
  } else if (type === "notification_created" && notificationId) {
    invalidatePaths(runtime.queryClient, UNREAD_PATHS)
    newNotificationIds.emit(notificationId)
  } else if (type === "maintenance_changed") {
    invalidatePaths(runtime.queryClient, MAINTENANCE_PATHS)
  } else if (type === "unread_changed") {
    invalidatePaths(runtime.queryClient, UNREAD_PATHS)
    if (jobId) patchJobRow(runtime, jobId, { unreadMessageCount: 0 })
  }
}
