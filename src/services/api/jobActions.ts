import type { UseMutationResult } from "@tanstack/react-query"
import { useRuntime } from "services/runtime/useRuntime"
import { applyJobDetail, refreshJob } from "./jobCache"
import type { JobDetail } from "./jobs"
import type { Schemas, WriteRoute } from "./types"
import type { MutationDisplayOptions } from "./useApiMutation"
import {
  type ApiWrite,
  type RetryOptions,
  useApiWrite,
  useCustomWrite,
  type WriteOptions,
} from "./useApiWrite"
import { isClientIdConflict } from "./writes"

type JobMutation<Variables> = UseMutationResult<JobDetail, Error, Variables>

/** A write that takes only `jobId` in its path, and returns the job. */
type JobActionRoute = Exclude<
  Extract<WriteRoute, `${string} /jobs/{jobId}${string}`>,
  `${string}/{appointmentId}/${string}` | `${string}/messages${string}`
>

export type JobActionOptions = MutationDisplayOptions & RetryOptions

type AppointmentReference = {
  appointmentId: string
}

/** The options of a write that returns the job, or undefined if access to it ends. */
function useJobWriteOptions(
  jobId: string,
  options?: JobActionOptions
): WriteOptions<JobDetail | undefined> {
  const runtime = useRuntime()

  function reloadJob(): void {
    refreshJob(runtime, jobId)
  }

  return {
    ...options,
    onSuccess: (job) => (job ? applyJobDetail(runtime, job) : reloadJob()),
    // After a rejection or a timeout, the cached job may be stale.
    onError: reloadJob,
    invalidatesOn: "settled",
  }
}

/** Creates the hook of one action, whose variables are the body of `route`. */
export function createJobActionHook<Route extends JobActionRoute>(
  route: Route
): (jobId: string, options?: JobActionOptions) => ApiWrite<Route> {
  return function useJobAction(jobId, options) {
    return useApiWrite<JobActionRoute>(route, {
      ...useJobWriteOptions(jobId, options),
      params: { path: { jobId } },
    }) as unknown as ApiWrite<Route>
  }
}

export const useUpdateRequest = createJobActionHook("PATCH /jobs/{jobId}")

export const useChangeUrgency = createJobActionHook(
  "POST /jobs/{jobId}/urgency"
)

export const useCancelJob = createJobActionHook(
  "POST /jobs/{jobId}/cancellation"
)

export const useAssignVendor = createJobActionHook(
  "POST /jobs/{jobId}/assignment"
)

export const useDecideAssignment = createJobActionHook(
  "POST /jobs/{jobId}/assignment/decision"
)

export const useUnassignVendor = createJobActionHook(
  "POST /jobs/{jobId}/assignment/removal"
)

export const useReplaceVendor = createJobActionHook(
  "POST /jobs/{jobId}/assignment/replacement"
)

export const useRequestReassignment = createJobActionHook(
  "POST /jobs/{jobId}/reassignment-request"
)

export const useAssignTechnician = createJobActionHook(
  "POST /jobs/{jobId}/technician"
)

export const useSendCallOut = createJobActionHook("POST /jobs/{jobId}/call-out")

export const useSubmitQuote = createJobActionHook("POST /jobs/{jobId}/quote")

export const useDecideQuote = createJobActionHook(
  "POST /jobs/{jobId}/quote/decision"
)

export const useProposeSlots = createJobActionHook(
  "POST /jobs/{jobId}/appointments"
)

export const useRequestReschedule = createJobActionHook(
  "POST /jobs/{jobId}/reschedule"
)

export function useConfirmSlot(
  jobId: string,
  options?: JobActionOptions
): JobMutation<AppointmentReference> {
  return useCustomWrite(
    "POST /jobs/{jobId}/appointments/{appointmentId}/confirmation",
    {
      ...useJobWriteOptions(jobId, options),
      write: (send, { appointmentId }) =>
        send({ params: { path: { jobId, appointmentId } } }),
    }
  )
}

export function useReportMissedVisit(
  jobId: string,
  options?: JobActionOptions
): JobMutation<AppointmentReference & Schemas["MissedVisitInputRequest"]> {
  return useCustomWrite(
    "POST /jobs/{jobId}/appointments/{appointmentId}/missed",
    {
      ...useJobWriteOptions(jobId, options),
      write: (send, { appointmentId, ...body }) =>
        send({ params: { path: { jobId, appointmentId } }, body }),
    }
  )
}

export function useCorrectVisitTime(
  jobId: string,
  options?: JobActionOptions
): JobMutation<AppointmentReference & Schemas["VisitTimeInputRequest"]> {
  return useCustomWrite(
    "POST /jobs/{jobId}/appointments/{appointmentId}/time",
    {
      ...useJobWriteOptions(jobId, options),
      write: (send, { appointmentId, ...body }) =>
        send({ params: { path: { jobId, appointmentId } }, body }),
    }
  )
}

export function useSendArrivalEstimate(
  jobId: string,
  options?: JobActionOptions
): JobMutation<Schemas["ArrivalEstimateInputRequest"]> {
  return useCustomWrite("POST /jobs/{jobId}/visit/arrival-estimate", {
    ...useJobWriteOptions(jobId, options),
    write(send, body) {
      const request = { params: { path: { jobId } }, body }
      return send(request).catch((error) => {
        // The response to an earlier estimate was lost. This one replaces it.
        if (isClientIdConflict(error)) return send(request)
        throw error
      })
    },
  })
}

export const useDecideCompletion = createJobActionHook(
  "POST /jobs/{jobId}/completion/decision"
)

export const useCloseUnrepaired = createJobActionHook(
  "POST /jobs/{jobId}/completion/unrepaired"
)

export const useRateVendor = createJobActionHook("POST /jobs/{jobId}/rating")

export const useSubmitInvoice = createJobActionHook(
  "POST /jobs/{jobId}/invoice"
)

export const useDecideInvoice = createJobActionHook(
  "POST /jobs/{jobId}/invoice/decision"
)
