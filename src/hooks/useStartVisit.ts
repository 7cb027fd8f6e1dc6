import { useTranslation } from "react-i18next"
import { showErrorToast } from "services/api/errors"
import type { JobDetail, Visit } from "services/api/jobs"
import {
  buildVisitDisplay,
  getLocalVisitId,
  listUnsentVisits,
  listVisitItems,
} from "services/outbox/visitItems"
import { useRuntime } from "services/runtime/useRuntime"
import { showToast } from "services/toast/toast"
import { createUuid } from "utils/createUuid"
import { findAppointment } from "utils/findAppointment"

function getVisitIds(subject: JobDetail | Visit) {
  if ("jobId" in subject) return { jobId: subject.jobId, visitId: subject.id }
  const visit = findAppointment(subject, "booked")
  return { jobId: subject.id, visitId: visit?.id ?? getLocalVisitId(subject) }
}

/** Returns a function that queues the start of a visit, or of a job's next visit. */
export function useStartVisit(): (subject: JobDetail | Visit) => void {
  const { t } = useTranslation("vendor")
  const { outbox } = useRuntime()

  return function startVisit(subject) {
    const { jobId, visitId } = getVisitIds(subject)
    const jobItems = listVisitItems(outbox.items, jobId)
    const { start, report } = listUnsentVisits(jobItems).at(-1) ?? {}
    if (start && !report) {
      const isSecondTap = start.refusalReason === null
      if (isSecondTap) return
      outbox.deleteItem(start.clientId)
    }

    const pendingOutcome = outbox.sendVisitItem({
      kind: "visitStart",
      clientId: createUuid(),
      jobId,
      visitId,
      occurredAt: new Date().toISOString(),
      display: buildVisitDisplay(subject),
    })
    showToast({ message: t("start.done"), tone: "success" })
    pendingOutcome.then((outcome) => {
      if (outcome.status === "rejected") showErrorToast(outcome.error)
    })
  }
}
