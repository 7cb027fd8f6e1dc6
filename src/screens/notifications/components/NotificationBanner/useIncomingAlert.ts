import type { IconComponent } from "components/Icon/Icon"
import Bell from "lucide-react-native/icons/bell"
import { containerRef } from "navigation/containerRef"
import type { LinkTarget } from "navigation/links"
import { useCallback, useEffect, useState } from "react"
import { fetchNotification } from "services/api/notifications"
import type { PushMessage } from "services/device/types"
import { newNotificationIds } from "services/realtime/useLiveUpdates"
import { useRuntime } from "services/runtime/useRuntime"
import { getNotificationTarget, resolveLink } from "../../notificationTarget"
import { TOPIC_ICONS } from "../../topicIcons"

type IncomingAlert = {
  icon: IconComponent
  title: string
  body: string
  target: LinkTarget | null
}

const DISPLAY_DURATION_MS = 6_000

function getJobId(route: LinkTarget | null | undefined): unknown {
  const params = route?.name === "JobDetail" ? route.params : undefined
  return params && "jobId" in params ? params.jobId : undefined
}

function isJobOnScreen(target: LinkTarget | null): boolean {
  const jobId = getJobId(target)
  return (
    jobId !== undefined && jobId === getJobId(containerRef.getCurrentRoute())
  )
}

/** Returns the latest alert for DISPLAY_DURATION_MS, and a function that dismisses it. */
export function useIncomingAlert(): [IncomingAlert | null, () => void] {
  const { api, device } = useRuntime()
  const [alert, setAlert] = useState<IncomingAlert | null>(null)
  const dismissAlert = useCallback(() => setAlert(null), [])

  useEffect(() => {
    function showAlert(newAlert: IncomingAlert): void {
      if (containerRef.isReady() && !isJobOnScreen(newAlert.target)) {
        setAlert(newAlert)
      }
    }

    async function handleNotification(notificationId: string): Promise<void> {
      // After a failure, NotificationsScreen still lists the notification.
      const notification = await fetchNotification(api, notificationId).catch(
        () => null
      )
      if (!notification || notification.isRead) return
      const { topic, title, subtitle, excerpt } = notification
      showAlert({
        icon: TOPIC_ICONS[topic],
        title,
        body: `${subtitle}\n${excerpt}`.trim(),
        target: getNotificationTarget(notification),
      })
    }

    function handlePush({ title, body, link }: PushMessage): void {
      showAlert({
        icon: Bell,
        title,
        body,
        target: link ? resolveLink(link) : null,
      })
    }

    const unsubscribeFunctions = [
      newNotificationIds.subscribe(handleNotification),
      device.push.onMessage(handlePush),
    ]
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
  }, [api, device])

  useEffect(() => {
    if (!alert) return
    const timeout = setTimeout(dismissAlert, DISPLAY_DURATION_MS)
    return () => clearTimeout(timeout)
  }, [alert, dismissAlert])

  return [alert, dismissAlert]
}
