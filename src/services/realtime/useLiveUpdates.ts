import { useIsInForeground } from "hooks/useIsInForeground"
import { useIsOnline } from "hooks/useIsOnline"
import { useEffect } from "react"
import { invalidateAfter } from "services/api/invalidation"
import { patchJobRow } from "services/api/jobCache"
import type { Runtime } from "services/runtime/runtime"
import { useRuntime } from "services/runtime/useRuntime"
import { createEmitter } from "utils/createEmitter"
import type { SocketEvent } from "./eventSocket"
import { startLiveUpdates } from "./startLiveUpdates"

/** Emits the ID of each new notification that the user has not muted. */
export const newNotificationIds = createEmitter<string>()

/** Applies socket events to the cache while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const runtime = useRuntime()
  const isOnline = useIsOnline()
  const isInForeground = useIsInForeground()

  useEffect(() => {
    if (!isOnline || !isInForeground) return
    return startLiveUpdates(runtime, (event) => applyEvent(runtime, event))
  }, [runtime, isOnline, isInForeground])
}

function applyEvent(runtime: Runtime, event: SocketEvent): void {
  const { type, jobId, notificationId } = event
  if (type === "notification_created" && notificationId) {
    newNotificationIds.emit(notificationId)
  } else if (type === "unread_changed" && jobId) {
    patchJobRow(runtime, jobId, { unreadMessageCount: 0 })
  }
  invalidateAfter(runtime, type, event)
}
