import { useMemo } from "react"
import type { JobDetail } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { findApprovedCallOut } from "utils/quotes"
import type { QueuedVisitReport, QueuedVisitStart } from "./types"
import { useOutboxItems } from "./useOutboxItems"
import { listVisitItems } from "./visitItems"

type Appointment = Schemas["Appointment"]

/** The actions that do not depend on a visit's stage. */
const RETAINED_ACTIONS: readonly Schemas["JobAction"][] = ["submit_quote"]

/** Returns `job` as it will be once its pending starts and reports are sent. */
export function useJobWithQueuedVisits(
  job: JobDetail | undefined
): JobDetail | undefined {
  const items = useOutboxItems()
  return useMemo(() => {
    if (!job) return undefined
    return listVisitItems(items, job.id)
      .filter((item) => item.refusalReason === null)
      .reduce(
        (updatedJob, item) =>
          item.kind === "visitStart"
            ? applyStart(updatedJob, item)
            : applyReport(updatedJob, item),
        job
      )
  }, [items, job])
}

function applyStart(job: JobDetail, start: QueuedVisitStart): JobDetail {
  // The job may have changed, or the server may have the start already.
  if (!job.allowedActions.includes("start_visit")) return job
  const visit =
    job.appointments.find(({ id }) => id === start.visitId) ??
    buildUnbookedVisit(start)
  return {
    ...job,
    status: "in_progress",
    nextStep: "finish_visit",
    waitsFor: "vendor",
    isWaitingForMe: true,
    workFinishedAt: null,
    expectedArrivalAt: null,
    partsExpectedOn: null,
    allowedActions: [...listRetainedActions(job), "finish_visit"],
    appointments: replaceVisit(job, {
      ...visit,
      stage: "started",
      startedAt: start.occurredAt,
    }),
  }
}

function applyReport(job: JobDetail, report: QueuedVisitReport): JobDetail {
  const visit = job.appointments.find(({ id }) => id === report.visitId)
  if (visit?.stage !== "started") return job
  const { note, isWorkFinished, partsExpectedOn = null } = report.body
  const appointments = replaceVisit(job, {
    ...visit,
    stage: "finished",
    finishedAt: report.occurredAt,
    workNote: note,
    isWorkFinished,
  })
  if (!isWorkFinished) {
    return {
      ...job,
      nextStep: findApprovedCallOut(job) ? "submit_quote" : "propose_slots",
      partsExpectedOn,
      allowedActions: [
        ...listRetainedActions(job),
        "propose_slots",
        "start_visit",
      ],
      appointments,
    }
  }
  return {
    ...job,
    nextStep: "confirm_completion",
    isWaitingForMe: false,
    workFinishedAt: report.occurredAt,
    allowedActions: listRetainedActions(job),
    appointments,
  }
}

function listRetainedActions(job: JobDetail): Schemas["JobAction"][] {
  return job.allowedActions.filter((action) =>
    RETAINED_ACTIONS.includes(action)
  )
}

function replaceVisit(job: JobDetail, visit: Appointment): Appointment[] {
  return [visit, ...job.appointments.filter(({ id }) => id !== visit.id)]
}

function buildUnbookedVisit(start: QueuedVisitStart): Appointment {
  return {
    id: start.visitId,
    jobId: start.jobId,
    status: "confirmed",
    stage: "booked",
    start: start.occurredAt,
    end: start.occurredAt,
    earlyUntil: start.occurredAt,
    isAfterHours: false,
    isPreferred: false,
    withdrawnAt: null,
    startedAt: null,
    finishedAt: null,
    technicianId: null,
    technicianName: null,
    isTimeEdited: false,
    isReportedLate: false,
    isWorkFinished: false,
    workNote: "",
    photos: [],
    certificates: [],
  }
}
