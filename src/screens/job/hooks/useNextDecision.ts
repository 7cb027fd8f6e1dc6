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
]

const REQUESTER_STEPS: JobSummary["nextStep"][] = [
  "confirm_slot",
  "confirm_completion",
]

const APPROVER_STEPS: JobSummary["nextStep"][] = [
  ...REQUESTER_STEPS,
  "approve_quote",
  "approve_change_order",
  "approve_invoice",
]

/**
 * Returns the most urgent other job that waits for a restaurant user, once they
 * have made a decision on `job` since it was opened.
 */
export function useNextDecision(job: JobDetail): JobSummary | undefined {
  const { id: userId, role, orgId } = useCurrentUser()
  const lastDecisionId = job.events.find(
    ({ actorId, kind }) =>
      actorId === userId && DECISION_EVENT_KINDS.includes(kind)
  )?.id
  const [initialDecisionId] = useState(lastDecisionId)
  const hasDecided = orgId !== null && lastDecisionId !== initialDecisionId

  const { data: waitingJobs } = useJobs(
    {
      nextStep: role === "approver" ? APPROVER_STEPS : REQUESTER_STEPS,
      ordering: "urgent",
    },
    { enabled: hasDecided }
  )
  return hasDecided ? waitingJobs?.find(({ id }) => id !== job.id) : undefined
}
