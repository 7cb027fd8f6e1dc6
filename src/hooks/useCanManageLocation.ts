import { useCurrentUser } from "services/session/useCurrentUser"

/** Whether the user may change a location's equipment and maintenance records. */
export function useCanManageLocation(): boolean {
  const { role } = useCurrentUser()
  return role === "approver" || role === "coordinator"
}
