import { useJobCounts } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import type { TabName } from "./tabs"

export function useTabBadges(): Partial<Record<TabName, number>> {
  const { orgId } = useCurrentUser()
  const jobCounts = useJobCounts({ enabled: orgId === null }).data
  return {
    Inbox: jobCounts?.vendorActionCount,
    Queue: jobCounts?.unassignedCount,
  }
}
