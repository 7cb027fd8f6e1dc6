import { useApiQuery } from "services/api/useApiQuery"
import { useCurrentUser } from "services/session/useCurrentUser"
import { listTabNames, type TabName } from "./tabs"

export function useTabBadges(): Partial<Record<TabName, number>> {
  const tabNames = listTabNames(useCurrentUser())
  const jobCounts = useApiQuery("/jobs/counts", {
    enabled: tabNames.includes("Inbox") || tabNames.includes("Queue"),
  }).data
  const messageCount = useApiQuery("/me/unread-counts").data?.messageCount
  return {
    Jobs: messageCount,
    VendorJobs: messageCount,
    Inbox: jobCounts?.vendorActionCount,
    Queue: jobCounts?.unassignedCount,
  }
}
