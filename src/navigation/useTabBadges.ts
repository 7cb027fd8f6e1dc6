import { useJobCounts } from "services/api/jobs"
import { useUnreadCounts } from "services/api/notifications"
import { useCurrentUser } from "services/session/useCurrentUser"
import type { TabName } from "./tabs"

export function useTabBadges(): Partial<Record<TabName, number>> {
  const { orgId } = useCurrentUser()
  const jobCounts = useJobCounts({ enabled: orgId === null }).data
  const messageCount = useUnreadCounts().data?.messageCount
  return {
    Jobs: messageCount,
    VendorJobs: messageCount,
    Inbox: jobCounts?.vendorActionCount,
    Queue: jobCounts?.unassignedCount,
  }
}
