import { useApiQuery } from "services/api/useApiQuery"
import { useCurrentUser } from "services/session/useCurrentUser"
import type { TabName } from "./tabs"

export function useTabBadges(): Partial<Record<TabName, number>> {
  const { orgId } = useCurrentUser()
  const jobCounts = useApiQuery("/jobs/counts", {
    enabled: orgId === null,
  }).data
  const messageCount = useApiQuery("/me/unread-counts").data?.messageCount
  return {
    Jobs: messageCount,
    VendorJobs: messageCount,
    Inbox: jobCounts?.vendorActionCount,
    Queue: jobCounts?.unassignedCount,
  }
}
