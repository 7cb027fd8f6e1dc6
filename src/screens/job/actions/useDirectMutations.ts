import { useAcceptJob } from "hooks/useAcceptJob"
import { useStartVisit } from "hooks/useStartVisit"
import {
  useConfirmSlot,
  useDecideCompletion,
  useDecideInvoice,
  useDecideQuote,
} from "services/api/jobActions"
import type { JobDetail } from "services/api/jobs"

export type DirectMutations = ReturnType<typeof useDirectMutations>

/** The mutations that a control sends without a sheet. */
export function useDirectMutations({ id: jobId, updatedAt }: JobDetail) {
  // The screen outlives an action, which may be taken again at a later step.
  const options = { retryScope: updatedAt }
  return {
    acceptAssignment: useAcceptJob(jobId, options),
    confirmSlot: useConfirmSlot(jobId, options),
    decideCompletion: useDecideCompletion(jobId, options),
    decideInvoice: useDecideInvoice(jobId, options),
    decideQuote: useDecideQuote(jobId, options),
    startVisit: useStartVisit(),
  }
}
