import type { CategoryGroup } from "services/api/categories"
import type { JobFilters } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import type { QueueSegment } from "./segments"

export const UNCLAIMED = "unclaimed"

export type QueueFilterValues = {
  urgency: Schemas["Urgency"] | null
  categoryGroup: CategoryGroup | null
  /** A coordinator's ID, or UNCLAIMED. */
  claimant: string | null
}

export const EMPTY_FILTER_VALUES: QueueFilterValues = {
  urgency: null,
  categoryGroup: null,
  claimant: null,
}

/** An assignment ends a claim, so only one segment filters by claimant. */
export function hasClaimantFilter(segment: QueueSegment): boolean {
  return segment === "unassigned"
}

export function buildJobFilters(
  segment: QueueSegment,
  { urgency, categoryGroup, claimant }: QueueFilterValues
): JobFilters {
  const filters: JobFilters = {
    ...(urgency && { urgency }),
    ...(categoryGroup && { categoryGroup }),
  }
  if (!claimant || !hasClaimantFilter(segment)) return filters
  return claimant === UNCLAIMED
    ? { ...filters, isClaimed: false }
    : { ...filters, claimedById: claimant }
}
