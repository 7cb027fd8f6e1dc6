import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { useApi } from "services/runtime/useRuntime"
import { fetchAllPages } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { QueryParams, Schemas } from "./types"

export type Member = Schemas["Member"]
export type Invite = Schemas["Invite"]
export type SentInvite = Schemas["SentInvite"]
export type TeamFilters = Pick<QueryParams<"listMembers">, "role" | "vendorId">

export type Team = {
  members: Member[]
  invites: Invite[]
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
    // No socket event reports that an invited person has joined.
    staleTime: 0,
  })
}
