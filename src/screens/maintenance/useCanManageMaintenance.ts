import { useCurrentUser } from "services/session/useCurrentUser"

export function useCanManageMaintenance(): boolean {
  const { role } = useCurrentUser()
  return role === "approver" || role === "coordinator"
}
