import type { Schemas } from "services/api/types"
import { useCurrentUser } from "services/session/useCurrentUser"

/** Returns whether `/me` lists `permission`. A job's actions use `allowedActions`. */
export function usePermission(permission: Schemas["Permission"]): boolean {
  return useCurrentUser().permissions.includes(permission)
}
