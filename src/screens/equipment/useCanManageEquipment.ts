import { useCurrentUser } from "services/session/useCurrentUser"

/** A requester can add a unit and print labels, but not edit, remove or import. */
export function useCanManageEquipment(): boolean {
  const { role } = useCurrentUser()
  return role === "approver" || role === "coordinator"
}
