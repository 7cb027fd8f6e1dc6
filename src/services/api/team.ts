import {
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useApi } from "services/runtime/useRuntime"
import { readData } from "./client"
import { fetchAllPages, type PageParams } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { ApiPath, QueryParams, Schemas } from "./types"
import { useApiMutation } from "./useApiMutation"

export type Member = Schemas["Member"]
export type Invite = Schemas["Invite"]
export type SentInvite = Schemas["SentInvite"]
export type TeamFilters = Pick<QueryParams<"listMembers">, "role" | "vendorId">

type Team = {
  members: Member[]
  invites: Invite[]
}

/** Every change to a team is made in a sheet, which shows its own error. */
const TEAM_MUTATION_OPTIONS = {
  invalidates: [
    "/members",
    "/me",
    "/vendors",
    "/vendors/{vendorId}",
  ] satisfies ApiPath[],
  showsErrorInline: true,
}

export function useTeam(filters: TeamFilters): UseQueryResult<Team> {
  const api = useApi()
  const buildOptions = (page: PageParams) => ({
    params: { query: { ...filters, ...page } },
  })
  return useQuery({
    queryKey: getQueryKey("/members", filters),
    async queryFn() {
      const [members, invites] = await Promise.all([
        fetchAllPages((page) =>
          readData(api.GET("/members", buildOptions(page)))
        ),
        fetchAllPages((page) =>
          readData(api.GET("/invites", buildOptions(page)))
        ),
      ])
      return { members, invites }
    },
    // No socket event reports that an invited person has joined.
    staleTime: 0,
  })
}

export function useCreateInvite(): UseMutationResult<
  SentInvite,
  Error,
  Schemas["InviteInputRequest"]
> {
  const api = useApi()
  return useApiMutation({
    ...TEAM_MUTATION_OPTIONS,
    mutationFn: (body) => readData(api.POST("/invites", { body })),
  })
}

export function useResendInvite(
  inviteId: string
): UseMutationResult<SentInvite, Error, void> {
  const api = useApi()
  return useApiMutation({
    ...TEAM_MUTATION_OPTIONS,
    mutationFn: () =>
      readData(
        api.POST("/invites/{inviteId}/resend", {
          params: { path: { inviteId } },
        })
      ),
  })
}

export function useRevokeInvite(
  inviteId: string
): UseMutationResult<unknown, Error, void> {
  const api = useApi()
  return useApiMutation({
    ...TEAM_MUTATION_OPTIONS,
    mutationFn: () =>
      readData(
        api.DELETE("/invites/{inviteId}", { params: { path: { inviteId } } })
      ),
  })
}

export function useChangeMemberRole(
  memberId: string,
  role: Schemas["Role"]
): UseMutationResult<Member, Error, void> {
  const api = useApi()
  return useApiMutation({
    ...TEAM_MUTATION_OPTIONS,
    mutationFn: () =>
      readData(
        api.PATCH("/members/{memberId}", {
          params: { path: { memberId } },
          body: { role },
        })
      ),
  })
}

export function useRemoveMember(
  memberId: string
): UseMutationResult<unknown, Error, void> {
  const api = useApi()
  return useApiMutation({
    ...TEAM_MUTATION_OPTIONS,
    mutationFn: () =>
      readData(
        api.DELETE("/members/{memberId}", { params: { path: { memberId } } })
      ),
  })
}
