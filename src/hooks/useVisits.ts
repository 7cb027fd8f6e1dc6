import type { Visit } from "services/api/jobs"
import {
  MAX_PAGE_SIZE,
  type PagedQuery,
  usePagedQuery,
} from "services/api/pagination"
import { useRuntime } from "services/runtime/useRuntime"
import { useCurrentUser } from "services/session/useCurrentUser"

/** The open visits of the user's vendor or restaurant, at `locationId` if it is given. */
export function useVisits(
  locationId?: string | null,
  { isBackground = false } = {}
): PagedQuery<Visit> {
  const { prefetcher } = useRuntime()
  return usePagedQuery("/visits", {
    ...(isBackground && { meta: prefetcher.backgroundMeta }),
    enabled: useCurrentUser().role !== "coordinator",
    // An office loads a whole week.
    params: {
      query: { locationId: locationId ?? undefined, pageSize: MAX_PAGE_SIZE },
    },
  })
}
