import { formatJobSubtitle } from "screens/vendor/formatJobSubtitle"
import type { JobDetail, Visit } from "services/api/jobs"
import { buildVisitDisplay, getLocalVisitId } from "services/outbox/visitItems"
import type { ReportedVisit } from "services/outbox/visitReport"
import { findAppointment } from "utils/findAppointment"
import { findApprovedCallOut } from "utils/quotes"

/** What the report form reads from its job. */
export type ReportContext = {
  openVisit: ReportedVisit
  /** The ID that `openVisit` had on this phone if it was unbooked. */
  localVisitId: string
  subtitle: string
  isEmergency: boolean
  isDiagnosis: boolean
  acceptsCertificates: boolean
}

export function buildJobContext(job: JobDetail): ReportContext {
  // The cached job may predate a start that a colleague sent.
  const appointment =
    findAppointment(job, "started") ?? findAppointment(job, "booked")
  const localVisitId = getLocalVisitId(job)
  return {
    openVisit: {
      jobId: job.id,
      visitId: appointment?.id ?? localVisitId,
      startedAt: appointment?.startedAt ?? null,
      display: buildVisitDisplay(job),
    },
    localVisitId,
    subtitle: formatJobSubtitle(job),
    isEmergency: job.urgency === "emergency",
    isDiagnosis: findApprovedCallOut(job) !== undefined,
    acceptsCertificates: !job.category.isRepair || job.planId !== null,
  }
}

/** For a job that is not cached. A `visit` row lacks its quotes and category. */
export function buildRowContext(visit: Visit): ReportContext {
  const { id, jobId, jobNumber, startedAt, categoryName } = visit
  return {
    openVisit: {
      jobId,
      visitId: id,
      startedAt,
      display: buildVisitDisplay(visit),
    },
    localVisitId: id,
    subtitle: formatJobSubtitle({
      jobNumber,
      category: { name: categoryName },
    }),
    isEmergency: visit.urgency === "emergency",
    isDiagnosis: false,
    acceptsCertificates: true,
  }
}
