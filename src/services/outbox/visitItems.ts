import type { JobDetail, Visit } from "services/api/jobs"
import { joinDetails } from "utils/text"
import type {
  OutboxItem,
  QueuedVisitItem,
  QueuedVisitReport,
  QueuedVisitStart,
  VisitDisplay,
} from "./types"

/** What is queued for one visit. */
export type UnsentVisit = Pick<
  QueuedVisitItem,
  "jobId" | "visitId" | "display"
> & {
  start: QueuedVisitStart | undefined
  report: QueuedVisitReport | undefined
  /** The first rejected item, unless a later one is still pending. */
  rejectedItem: QueuedVisitItem | undefined
}

export function isVisitItem(item: OutboxItem): item is QueuedVisitItem {
  return item.kind === "visitStart" || item.kind === "visitReport"
}

export function listVisitItems(
  items: readonly OutboxItem[],
  jobId: string
): QueuedVisitItem[] {
  return items.filter(isVisitItem).filter((item) => item.jobId === jobId)
}

/** Groups the starts and reports of `items` by visit, in delivery order. */
export function listUnsentVisits(items: readonly OutboxItem[]): UnsentVisit[] {
  const visitsById = new Map<string, UnsentVisit>()
  for (const item of items.filter(isVisitItem)) {
    const { jobId, visitId, display } = item
    const visit = visitsById.get(visitId)
    visitsById.set(visitId, {
      jobId,
      visitId,
      display,
      start: item.kind === "visitStart" ? item : visit?.start,
      report: item.kind === "visitReport" ? item : visit?.report,
      rejectedItem:
        item.refusalReason === null ? undefined : (visit?.rejectedItem ?? item),
    })
  }
  return [...visitsById.values()]
}

/** Returns `items` as they are after `sentItem` was accepted and returned `job`. */
export function applyVisitDelivery(
  items: readonly OutboxItem[],
  sentItem: QueuedVisitItem,
  job: JobDetail | null
): OutboxItem[] {
  const isSameVisit = (item: OutboxItem): item is QueuedVisitItem =>
    isVisitItem(item) && item.visitId === sentItem.visitId
  // An accepted report makes its rejected start obsolete.
  if (sentItem.kind === "visitReport") {
    return items.filter((item) => !isSameVisit(item))
  }
  // The server assigns the ID of an unbooked visit.
  const visitId =
    job?.appointments.find(({ stage }) => stage === "started")?.id ??
    sentItem.visitId
  return items.map((item) => (isSameVisit(item) ? { ...item, visitId } : item))
}

/**
 * Returns the items that must not be sent once `item` is rejected. The visit of a
 * rejected report stays open, and the next visit's report would finish it.
 */
export function listDependentItems(
  items: readonly OutboxItem[],
  item: OutboxItem
): OutboxItem[] {
  if (item.kind !== "visitReport") return []
  const jobItems = listVisitItems(items, item.jobId)
  const index = jobItems.findIndex(({ clientId }) => clientId === item.clientId)
  return jobItems.slice(index + 1)
}

/** Returns the ID that the current visit of `job` has on this phone if it is unbooked. */
export function getLocalVisitId(job: JobDetail): string {
  const visits = job.appointments.filter(({ stage }) => stage === "finished")
  return `${job.id}.${visits.length}`
}

export function buildVisitDisplay(subject: JobDetail | Visit): VisitDisplay {
  const { jobNumber, organisationName } = subject
  if ("jobId" in subject) {
    return {
      jobNumber,
      title: subject.equipmentLabel ?? subject.categoryName,
      locationName: joinDetails([organisationName, subject.locationName]),
      timeZone: subject.timezone,
    }
  }
  return {
    jobNumber,
    title: subject.equipment?.label ?? subject.category.name,
    locationName: joinDetails([organisationName, subject.location.name]),
    timeZone: subject.location.timezone,
  }
}
