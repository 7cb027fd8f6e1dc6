import {
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useApi, useRuntime } from "services/runtime/useRuntime"
import type { TimeWindow } from "utils/dates"
import { type ApiClient, readData } from "./client"
import { applyJobDetail, refreshJob, syncJobs } from "./jobCache"
import type { JobDetail } from "./jobs"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"
import { type MutationDisplayOptions, useApiMutation } from "./useApiMutation"

type JobActionHook<Body, Result> = (
  jobId: string,
  options?: MutationDisplayOptions
) => UseMutationResult<Result, Error, Body>

type JobParams = {
  path: { jobId: string }
}

type AppointmentReference = {
  appointmentId: string
}

/** Creates the hook of one action. `send` resolves to undefined if access ends. */
export function createJobActionHook<
  Body = void,
  Result extends JobDetail | undefined = JobDetail,
>(
  send: (api: ApiClient, params: JobParams, body: Body) => Promise<Result>
): JobActionHook<Body, Result> {
  return function useJobAction(jobId, options) {
    const runtime = useRuntime()

    function reloadJob(): void {
      refreshJob(runtime, jobId)
      syncJobs(runtime)
    }

    return useApiMutation({
      ...options,
      mutationFn: (body: Body) => send(runtime.api, { path: { jobId } }, body),
      onSuccess: (job) => (job ? applyJobDetail(runtime, job) : reloadJob()),
      // A refusal often means that the job has changed, and a timeout that it may have.
      onError: reloadJob,
    })
  }
}

export const useUpdateRequest = createJobActionHook<
  Schemas["PatchedRequestInputRequest"]
>((api, params, body) => readData(api.PATCH("/jobs/{jobId}", { params, body })))

export const useChangeUrgency = createJobActionHook<
  Schemas["UrgencyInputRequest"]
>((api, params, body) =>
  readData(api.POST("/jobs/{jobId}/urgency", { params, body }))
)

export const useCancelJob = createJobActionHook<Schemas["ReasonInputRequest"]>(
  (api, params, body) =>
    readData(api.POST("/jobs/{jobId}/cancellation", { params, body }))
)

export const useAssignVendor = createJobActionHook<
  Schemas["AssignmentInputRequest"]
>((api, params, body) =>
  readData(api.POST("/jobs/{jobId}/assignment", { params, body }))
)

export const useDecideAssignment = createJobActionHook<
  Schemas["AssignmentDecisionInputRequest"],
  JobDetail | undefined
>((api, params, body) =>
  readData(api.POST("/jobs/{jobId}/assignment/decision", { params, body }))
)

export const useUnassignVendor = createJobActionHook<
  Schemas["ReasonInputRequest"]
>((api, params, body) =>
  readData(api.POST("/jobs/{jobId}/assignment/removal", { params, body }))
)

export const useSendCallOut = createJobActionHook<
  Schemas["CallOutInputRequest"]
>((api, params, body) =>
  readData(api.POST("/jobs/{jobId}/call-out", { params, body }))
)

export const useSubmitQuote = createJobActionHook<Schemas["LinesInputRequest"]>(
  (api, params, body) =>
    readData(api.POST("/jobs/{jobId}/quote", { params, body }))
)

export const useDecideQuote = createJobActionHook<
  Schemas["QuoteDecisionInputRequest"]
>((api, params, body) =>
  readData(api.POST("/jobs/{jobId}/quote/decision", { params, body }))
)

export const useProposeSlots = createJobActionHook<
  Schemas["SlotsInputRequest"]
>((api, params, body) =>
  readData(api.POST("/jobs/{jobId}/appointments", { params, body }))
)

export const useRequestReschedule = createJobActionHook<
  Schemas["RescheduleInputRequest"]
>((api, params, body) =>
  readData(api.POST("/jobs/{jobId}/reschedule", { params, body }))
)

export const useConfirmSlot = createJobActionHook<AppointmentReference>(
  (api, { path }, { appointmentId }) =>
    readData(
      api.POST("/jobs/{jobId}/appointments/{appointmentId}/confirmation", {
        params: { path: { ...path, appointmentId } },
      })
    )
)

export const useReportMissedVisit = createJobActionHook<
  AppointmentReference & Schemas["MissedVisitInputRequest"]
>((api, { path }, { appointmentId, ...body }) =>
  readData(
    api.POST("/jobs/{jobId}/appointments/{appointmentId}/missed", {
      params: { path: { ...path, appointmentId } },
      body,
    })
  )
)

export const useCorrectVisitTime = createJobActionHook<
  AppointmentReference & Schemas["VisitTimeInputRequest"]
>((api, { path }, { appointmentId, ...body }) =>
  readData(
    api.POST("/jobs/{jobId}/appointments/{appointmentId}/time", {
      params: { path: { ...path, appointmentId } },
      body,
    })
  )
)

export const useStartVisit = createJobActionHook((api, params) =>
  readData(api.POST("/jobs/{jobId}/visit/start", { params }))
)

export const useFinishVisit = createJobActionHook<
  Schemas["VisitReportInputRequest"]
>((api, params, body) =>
  readData(api.POST("/jobs/{jobId}/visit/finish", { params, body }))
)

export const useDecideCompletion = createJobActionHook<
  Schemas["CompletionDecisionInputRequest"]
>((api, params, body) =>
  readData(api.POST("/jobs/{jobId}/completion/decision", { params, body }))
)

export const useCloseUnrepaired = createJobActionHook<
  Schemas["ReasonInputRequest"]
>((api, params, body) =>
  readData(api.POST("/jobs/{jobId}/completion/unrepaired", { params, body }))
)

export const useRateVendor = createJobActionHook<Schemas["RatingInputRequest"]>(
  (api, params, body) =>
    readData(api.POST("/jobs/{jobId}/rating", { params, body }))
)

export const useSubmitInvoice = createJobActionHook<
  Schemas["LinesInputRequest"]
>((api, params, body) =>
  readData(api.POST("/jobs/{jobId}/invoice", { params, body }))
)

export const useDecideInvoice = createJobActionHook<
  Schemas["InvoiceDecisionInputRequest"]
>((api, params, body) =>
  readData(api.POST("/jobs/{jobId}/invoice/decision", { params, body }))
)

/** The arrival windows and prices of an emergency call-out, counted from now. */
export function useCallOutOptions(
  jobId: string,
  { enabled }: { enabled: boolean }
): UseQueryResult<Schemas["CallOutOption"][]> {
  const api = useApi()
  return useQuery({
    enabled,
    staleTime: 0,
    queryKey: getQueryKey("/jobs/{jobId}/call-out", { jobId }),
    queryFn: () =>
      readData(
        api.GET("/jobs/{jobId}/call-out", { params: { path: { jobId } } })
      ),
    select: (page) => page.results,
  })
}

/** The vendor's visits for other jobs that overlap `slot`. */
export function useOverlappingVisits(
  jobId: string,
  { start, end }: TimeWindow
): UseQueryResult<Schemas["OverlappingVisit"][]> {
  const api = useApi()
  const params = { path: { jobId }, query: { start, end } }
  return useQuery({
    staleTime: 0,
    queryKey: getQueryKey("/jobs/{jobId}/overlapping-visits", params),
    queryFn: () =>
      readData(api.GET("/jobs/{jobId}/overlapping-visits", { params })),
    select: (page) => page.results,
  })
}
