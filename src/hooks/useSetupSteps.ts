import type { Schemas } from "services/api/types"
import { useApiQuery } from "services/api/useApiQuery"
import { useCurrentUser } from "services/session/useCurrentUser"
import { useAppSelector } from "store/store"
import { usePermission } from "./usePermission"

/** Returns the user's setup steps, or none once they are all done or dismissed. */
export function useSetupSteps(): Schemas["SetupStep"][] {
  const { id } = useCurrentUser()
  // The server has no steps for a user without this permission.
  const canManageMembers = usePermission("manage_members")
  const isDismissed = useAppSelector(
    (state) => state.preferences.isSetupDismissedByUserId?.[id]
  )
  const isEnabled = canManageMembers && !isDismissed
  const setup = useApiQuery("/setup", { enabled: isEnabled }).data
  // `AccountNotices` asks for the e-mail code until it is entered.
  const steps = (setup?.steps ?? []).filter(
    (step) => step.isDone || step.name !== "confirm_email"
  )

  return isEnabled && steps.some((step) => !step.isDone) ? steps : []
}
