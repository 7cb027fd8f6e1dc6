import type { ApiPath } from "./types"

/** Home and the maintenance routes, where a change to one can change the others. */
export const MAINTENANCE_PATHS: ApiPath[] = [
  "/home",
  "/plans",
  "/plans/{planId}",
  "/recommendations",
  "/recommendations/draft-counts",
  "/inspection-summaries",
  "/locations/{locationId}/inspection-record",
]
