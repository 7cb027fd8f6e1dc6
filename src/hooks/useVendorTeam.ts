import { type Member, useMembers } from "services/api/team"
import { usePermission } from "./usePermission"

type VendorTeam = {
  /** Empty for a user who cannot assign technicians. */
  members: Member[]
  /** False for a one-person vendor, which has nobody to choose between. */
  hasTeam: boolean
  isLoading: boolean
}

export function useVendorTeam(): VendorTeam {
  const canAssign = usePermission("assign_technicians")
  const { data, isLoading, isFetched } = useMembers({ enabled: canAssign })
  const members = canAssign && data ? data : []
  return {
    members,
    hasTeam: members.length > 1,
    // Excludes a retry after a failure, so that a screen keeps its fallback meanwhile.
    isLoading: isLoading && !isFetched,
  }
}
