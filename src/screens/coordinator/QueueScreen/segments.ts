import type { JobFilters } from "services/api/jobs"

export const QUEUE_SEGMENTS = ["unassigned", "awaiting", "stalled"] as const

export type QueueSegment = (typeof QUEUE_SEGMENTS)[number]

export const FILTERS_BY_SEGMENT: Record<QueueSegment, JobFilters> = {
  unassigned: { nextStep: ["assign_vendor"], ordering: "urgent" },
  awaiting: { nextStep: ["accept_assignment"], ordering: "urgent" },
  stalled: { isStalled: true, ordering: "urgent" },
}
