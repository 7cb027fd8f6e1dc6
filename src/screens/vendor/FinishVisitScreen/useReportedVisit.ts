import { type DraftStore, useDraft } from "hooks/useDraft"
import { useMemo, useState } from "react"
import type { JobDetail } from "services/api/jobs"
import { buildVisitDisplay, getLocalVisitId } from "services/outbox/visitItems"
import {
  DRAFT_KEY_PREFIX,
  getDraftValues,
  type ReportedVisit,
  type VisitReport,
  type VisitReportDraft,
} from "services/outbox/visitReport"

type VisitWithDraft = { visit: ReportedVisit; draft: DraftStore<VisitReport> }

function findOpenVisit(job: JobDetail): ReportedVisit {
  // The cached job may predate a start that a colleague sent.
  const appointment =
    job.appointments.find(({ stage }) => stage === "started") ??
    job.appointments.find(({ stage }) => stage === "booked")
  return {
    jobId: job.id,
    visitId: appointment?.id ?? getLocalVisitId(job),
    startedAt: appointment?.startedAt ?? null,
    display: buildVisitDisplay(job),
  }
}

/** Returns the visit of `job` that was open when the form mounted, and its draft. */
export function useReportedVisit(job: JobDetail): VisitWithDraft {
  const [localVisitId] = useState(() => getLocalVisitId(job))
  const [visit, setVisit] = useState(() => findOpenVisit(job))
  // An unbooked visit changes its ID when its start is sent.
  const openVisit = findOpenVisit(job)
  const isSameVisit = getLocalVisitId(job) === localVisitId
  if (isSameVisit && openVisit.startedAt && openVisit.visitId !== visit.visitId)
    setVisit(openVisit)

  const store = useDraft<VisitReportDraft>(DRAFT_KEY_PREFIX + visit.visitId)
  const localStore = useDraft<VisitReportDraft>(DRAFT_KEY_PREFIX + localVisitId)
  const draft = useMemo<DraftStore<VisitReport>>(
    () => ({
      readDraft() {
        const storedDraft = store.readDraft() ?? localStore.readDraft()
        return storedDraft && getDraftValues(storedDraft)
      },
      saveDraft(values) {
        store.saveDraft({ ...values, visit })
        if (visit.visitId !== localVisitId) localStore.clearDraft()
      },
      clearDraft() {
        store.clearDraft()
        localStore.clearDraft()
      },
    }),
    [store, localStore, visit, localVisitId]
  )
  return { visit, draft }
}
