import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { useApi } from "services/runtime/useRuntime"
import { fetchAllPages, useAllPagesQuery } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { QueryParams, Schemas } from "./types"
import { useVisibilityMeta } from "./visibility"

export type Member = Schemas["Member"]
export type Invite = Schemas["Invite"]
export type SentInvite = Schemas["SentInvite"]
export type TeamFilters = Pick<QueryParams<"listMembers">, "role" | "vendorId">

export type Team = {
  members: Member[]
  invites: Invite[]
}

// No socket event reports that an invited person has joined.
const TEAM_STALE_TIME = 0

/** Loads every member of the user's own team, ordered by name. */
export function useMembers({ enabled = true } = {}): UseQueryResult<Member[]> {
  return useAllPagesQuery("/members", { enabled, staleTime: TEAM_STALE_TIME })
}

/** Loads members and invites as one query, which is stale when "/members" is. */
export function useTeam(filters: TeamFilters = {}): UseQueryResult<Team> {
  const api = useApi()
  const params = { query: filters }
  return useQuery({
    queryKey: [...getQueryKey("/members", params), { hasInvites: true }],
    async queryFn() {
      const [members, invites] = await Promise.all([
        fetchAllPages(api, "/members", params),
        fetchAllPages(api, "/invites", params),
      ])
      return { members, invites }
    },
    staleTime: TEAM_STALE_TIME,
    meta: useVisibilityMeta(),
  })
}
