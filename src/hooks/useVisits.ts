import type { Visit } from "services/api/jobs"
import {
  MAX_PAGE_SIZE,
  type PagedQuery,
  usePagedQuery,
} from "services/api/pagination"
import { useCurrentUser } from "services/session/useCurrentUser"

/** The open visits of the user's vendor or restaurant, at `locationId` if it is given. */
export function useVisits(locationId?: string | null): PagedQuery<Visit> {
  return usePagedQuery("/visits", {
    enabled: useCurrentUser().role !== "coordinator",
    // A change refetches every loaded page, and an office loads a whole week.
    params: {
      query: { locationId: locationId ?? undefined, pageSize: MAX_PAGE_SIZE },
    },
  })
}
