import { type DraftStore, useDraft } from "hooks/useDraft"
import { useMemo, useState } from "react"
import {
  DRAFT_KEY_PREFIX,
  getDraftValues,
  type ReportedVisit,
  type VisitReport,
  type VisitReportDraft,
} from "services/outbox/visitReport"
import type { ReportContext } from "./reportContext"

type VisitWithDraft = { visit: ReportedVisit; draft: DraftStore<VisitReport> }

/** Returns the visit that was open when the form mounted, and its draft. */
export function useReportedVisit(context: ReportContext): VisitWithDraft {
  const { openVisit } = context
  const [localVisitId] = useState(context.localVisitId)
  const [visit, setVisit] = useState(openVisit)
  // An unbooked visit changes its ID when its start is sent.
  const isSameVisit = context.localVisitId === localVisitId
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
