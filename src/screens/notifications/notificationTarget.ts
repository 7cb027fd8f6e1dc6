import { StackActions } from "@react-navigation/native"
import { containerRef } from "navigation/containerRef"
import { type LinkTarget, parseLink } from "navigation/links"
import type { Notification } from "services/api/notifications"

type TargetFields = Partial<
  Pick<Notification, "jobId" | "kind" | "tab" | "topic" | "vendorId">
>

const PLANS_TARGET = {
  name: "Tabs",
  params: { screen: "Maintenance", params: { segment: "plans" } },
}

const TARGETS_BY_KIND: Partial<Record<Notification["kind"], LinkTarget>> = {
  plan_requested: { name: "PlanRequests" },
  plan_request_declined: PLANS_TARGET,
  plan_request_fulfilled: PLANS_TARGET,
  vendor_suggested: { name: "VendorSuggestions" },
  vendor_suggestion_declined: { name: "MyVendors" },
  vendor_suggestion_linked: { name: "MyVendors" },
}

/** Returns the route that a notification opens, or null. */
export function getNotificationTarget({
  jobId,
  kind,
  tab,
  topic,
  vendorId,
}: TargetFields): LinkTarget | null {
  if (jobId) {
    return { name: "JobDetail", params: { jobId, tab: tab ?? undefined } }
  }
  if (kind && TARGETS_BY_KIND[kind]) return TARGETS_BY_KIND[kind]
  if (vendorId) return { name: "VendorDetail", params: { vendorId } }
  if (topic === "maintenance") {
    const params = { screen: "Maintenance", params: { segment: "recommended" } }
    return { name: "Tabs", params }
  }
  return null
}

/** Like `parseLink`, but a notification's link resolves to that notification's route. */
export function resolveLink(url: string): LinkTarget | null {
  const link = parseLink(url)
  if (link?.name !== "Notifications") return link
  return getNotificationTarget(link.params ?? {}) ?? link
}

export function openTarget({ name, params }: LinkTarget): void {
  const createAction = name === "Tabs" ? StackActions.popTo : StackActions.push
  containerRef.dispatch(createAction(name, params))
}
