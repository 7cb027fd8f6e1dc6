import { useQueryClient } from "@tanstack/react-query"
import { useCallback } from "react"
import { getJobQueryKey, isNewer } from "services/api/jobCache"
import type { JobDetail, Visit } from "services/api/jobs"
import { useUnsentVisits } from "./useOutboxItems"
import type { UnsentVisit } from "./visitItems"

type VisitTimes = { startedAt: string | null; finishedAt?: string | null }

type VisitRow = VisitTimes & Pick<Visit, "id" | "jobId" | "jobUpdatedAt">

export type VisitProgress = Required<VisitTimes> & {
  state: "notStarted" | "onSite" | "reportSaved" | "finished" | "rejected"
}

function getVisitProgress(
  visit: VisitTimes,
  unsentVisit: UnsentVisit | undefined
): VisitProgress {
  const { start, report } = unsentVisit ?? {}
  if (report) {
    return {
      state: report.refusalReason === null ? "reportSaved" : "rejected",
      startedAt: visit.startedAt ?? report.startedAt,
      finishedAt: report.occurredAt,
    }
  }
  const queuedStartAt = start?.refusalReason === null ? start.occurredAt : null
  const startedAt = visit.startedAt ?? queuedStartAt
  const finishedAt = visit.finishedAt ?? null
  if (finishedAt) return { state: "finished", startedAt, finishedAt }
  return { state: startedAt ? "onSite" : "notStarted", startedAt, finishedAt }
}

/** Returns a function that applies the queued start and report to a visit's row. */
export function useVisitProgress(): (row: VisitRow) => VisitProgress {
  const queryClient = useQueryClient()
  const unsentVisits = useUnsentVisits()

  return useCallback(
    (row) => {
      // A sent item leaves the outbox before its row is refetched.
      const job = queryClient.getQueryData<JobDetail>(getJobQueryKey(row.jobId))
      const newerVisit =
        job && isNewer(job, { updatedAt: row.jobUpdatedAt })
          ? job.appointments.find(({ id }) => id === row.id)
          : undefined
      return getVisitProgress(
        newerVisit ?? row,
        unsentVisits.find(({ visitId }) => visitId === row.id)
      )
    },
    [queryClient, unsentVisits]
  )
}
