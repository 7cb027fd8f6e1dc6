import { useAcceptJob } from "hooks/useAcceptJob"
import {
  useConfirmSlot,
  useDecideCompletion,
  useDecideInvoice,
  useDecideQuote,
  useStartVisit,
} from "services/api/jobActions"

export type DirectMutations = ReturnType<typeof useDirectMutations>

/** The mutations that a control sends without a sheet. */
export function useDirectMutations(jobId: string) {
  return {
    acceptAssignment: useAcceptJob(jobId),
    confirmSlot: useConfirmSlot(jobId),
    decideCompletion: useDecideCompletion(jobId),
    decideInvoice: useDecideInvoice(jobId),
    decideQuote: useDecideQuote(jobId),
    startVisit: useStartVisit(jobId),
  }
}
