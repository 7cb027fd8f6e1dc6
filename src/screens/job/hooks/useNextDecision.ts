import { usePermission } from "hooks/usePermission"
import { useState } from "react"
import { type JobDetail, type JobSummary, useJobs } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { useCurrentUser } from "services/session/useCurrentUser"

const DECISION_EVENT_KINDS: Schemas["JobEvent"]["kind"][] = [
  "quote_approved",
  "quote_declined",
  "slot_confirmed",
  "reschedule_requested",
  "completion_confirmed",
  "completion_rejected",
  "invoice_approved",
  "invoice_disputed",
  "invoice_paid",
  "payment_notice_sent",
]

const STEPS_BEFORE_PAYMENT: JobSummary["nextStep"][] = [
  "confirm_slot",
  "confirm_completion",
  "approve_quote",
  "approve_change_order",
  "approve_invoice",
]

/**
 * Returns the most urgent other job that waits for a restaurant user, once they
 * have made a decision on `job` since it was opened.
 */
export function useNextDecision(job: JobDetail): JobSummary | undefined {
  const { id: userId, orgId } = useCurrentUser()
  const canApprove = usePermission("approve_invoices")
  const lastDecisionId = job.events.find(
    ({ actorId, kind }) =>
      actorId === userId && DECISION_EVENT_KINDS.includes(kind)
  )?.id
  const [initialDecisionId] = useState(lastDecisionId)
  // An old decision can drop out of `job.events`, which holds only the newest.
  const hasDecided =
    orgId !== null &&
    lastDecisionId !== undefined &&
    lastDecisionId !== initialDecisionId

  const { data: waitingJobs } = useJobs(
    {
      isWaitingForMe: true,
      // Only a user who pays without approving is led from payment to payment.
      nextStep: canApprove ? STEPS_BEFORE_PAYMENT : undefined,
      ordering: "urgent",
    },
    { enabled: hasDecided }
  )
  return hasDecided ? waitingJobs?.find(({ id }) => id !== job.id) : undefined
}
