import { useQueries, type UseQueryResult } from "@tanstack/react-query"
import i18n from "locales/i18n"
import { shallowEqual } from "react-redux"
import { ApiError } from "services/api/errors"
import { getJobQueryOptions, type JobDetail } from "services/api/jobs"
import { readItems } from "services/outbox/storedItems"
import type { QueuedVisitItem } from "services/outbox/types"
import { useUnsentVisits } from "services/outbox/useOutboxItems"
import { listUnsentVisits, type UnsentVisit } from "services/outbox/visitItems"
import {
  DRAFT_KEY_PREFIX,
  getDraftValues,
  getReportValues,
  type ReportedVisit,
  type VisitReport,
  type VisitReportDraft,
} from "services/outbox/visitReport"
import { useRuntime } from "services/runtime/useRuntime"
import { useAppSelector } from "store/store"

/** What this phone has of a visit and the server does not. */
export type UnsentReport = ReportedVisit & {
  /** Null until the report is queued. */
  finishedAt: string | null
  /** The queued report, else its draft. */
  values: VisitReport | undefined
  items: QueuedVisitItem[]
  /** Undefined while the visit is pending. */
  rejection: { reason: string; code?: string } | undefined
}

type Draft = { visit: ReportedVisit; values: VisitReport }

/** Lists the queued visits, and the drafts that can no longer be sent. */
export function useUnsentReports(): UnsentReport[] {
  const { queryApi } = useRuntime()
  const queuedVisits = useUnsentVisits()
  const drafts = useReportDrafts()
  const unqueuedDrafts = listUnqueuedDrafts(drafts, queuedVisits)
  const jobQueries = useQueries({
    queries: unqueuedDrafts.map(({ visit }) =>
      getJobQueryOptions(queryApi, visit.jobId)
    ),
  })

  return [
    ...queuedVisits.map((visit) => buildQueuedReport(visit, drafts)),
    ...unqueuedDrafts.flatMap((draft, index) => {
      const reason = describeUnsendableDraft(draft.visit, jobQueries[index])
      return reason ? { ...buildDraftReport(draft), rejection: { reason } } : []
    }),
  ]
}

/** Lists the reports and drafts of the user whose session the server ended. */
export function useSignedOutReports(): UnsentReport[] {
  const userId = useAppSelector(({ workspace }) => workspace.ownerId)
  const drafts = useReportDrafts()
  const queuedVisits = listUnsentVisits(userId ? readItems(userId) : [])
  const reason = i18n.t("visitReports:signedOut.reason")

  return [
    ...queuedVisits.map((visit) => buildQueuedReport(visit, drafts)),
    ...listUnqueuedDrafts(drafts, queuedVisits).map(buildDraftReport),
  ].map((report) => ({ ...report, rejection: report.rejection ?? { reason } }))
}

function useReportDrafts(): Draft[] {
  const drafts = useAppSelector(
    ({ workspace }) =>
      Object.entries(workspace.drafts)
        .filter(([key]) => key.startsWith(DRAFT_KEY_PREFIX))
        .map(([, draft]) => draft as VisitReportDraft),
    shallowEqual
  )
  return drafts.flatMap((draft) =>
    draft.visit ? { visit: draft.visit, values: getDraftValues(draft) } : []
  )
}

function listUnqueuedDrafts(
  drafts: Draft[],
  queuedVisits: UnsentVisit[]
): Draft[] {
  return drafts.filter(({ visit }) =>
    queuedVisits.every(({ visitId }) => visitId !== visit.visitId)
  )
}

function buildDraftReport({ visit, values }: Draft): UnsentReport {
  return { ...visit, values, finishedAt: null, items: [], rejection: undefined }
}

function buildQueuedReport(
  { start, report, rejectedItem, ...visit }: UnsentVisit,
  drafts: Draft[]
): UnsentReport {
  const reason = rejectedItem?.refusalReason
  return {
    ...visit,
    startedAt: start?.occurredAt ?? report?.startedAt ?? null,
    finishedAt: report?.occurredAt ?? null,
    values: report
      ? getReportValues(report)
      : drafts.find((draft) => draft.visit.visitId === visit.visitId)?.values,
    items: [start, report].filter((item) => item !== undefined),
    rejection: reason
      ? { reason, code: rejectedItem.rejectionCode }
      : undefined,
  }
}

function describeUnsendableDraft(
  { visitId }: ReportedVisit,
  jobQuery: UseQueryResult<JobDetail> | undefined
): string | undefined {
  const { data: job, error } = jobQuery ?? {}
  if (error instanceof ApiError && error.status === 404) {
    return i18n.t("visitReports:draftReasons.unassigned")
  }
  if (job?.status === "cancelled") {
    return i18n.t("visitReports:draftReasons.cancelled")
  }
  const visit = job?.appointments.find(({ id }) => id === visitId)
  return visit?.stage === "finished"
    ? i18n.t("visitReports:draftReasons.finished")
    : undefined
}
