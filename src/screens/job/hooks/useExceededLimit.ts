import type { JobDetail, JobSummary } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { useCurrentUser } from "services/session/useCurrentUser"
import { hasPaymentNotice } from "utils/jobStatus"

const PERMISSIONS_BY_STEP: Partial<
  Record<Schemas["NextStep"], Schemas["Permission"]>
> = {
  approve_quote: "decide_quotes",
  approve_change_order: "decide_quotes",
  approve_invoice: "approve_invoices",
  pay_invoice: "pay_invoices",
}

/** Returns the user's `spendingLimit` if it alone keeps them from `job.nextStep`. */
export function useExceededLimit(job: JobDetail | JobSummary): string | null {
  const { permissions, spendingLimit } = useCurrentUser()
  if (hasPaymentNotice(job)) return null
  const permission = PERMISSIONS_BY_STEP[job.nextStep]
  const hasPermission =
    permission !== undefined && permissions.includes(permission)
  return hasPermission && !job.isWaitingForMe ? spendingLimit : null
}
