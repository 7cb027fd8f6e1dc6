import { StackActions } from "@react-navigation/native"
import { containerRef } from "navigation/containerRef"
import type { LinkTarget } from "navigation/links"
import type { Notification } from "services/api/notifications"

/** Returns the route that a notification opens, or null. */
export function getNotificationTarget({
  jobId,
  tab,
  topic,
}: Notification): LinkTarget | null {
  if (jobId) {
    return { name: "JobDetail", params: { jobId, tab: tab ?? undefined } }
  }
  if (topic === "maintenance") {
    const params = { screen: "Maintenance", params: { segment: "recommended" } }
    return { name: "Tabs", params }
  }
  return null
}

export function openTarget({ name, params }: LinkTarget): void {
  const createAction = name === "Tabs" ? StackActions.popTo : StackActions.push
  containerRef.dispatch(createAction(name, params))
}
