import type { Schemas } from "services/api/types"
import { useApiQuery } from "services/api/useApiQuery"
import { useCurrentUser } from "services/session/useCurrentUser"
import { useAppSelector } from "store/store"

/** Returns the user's setup steps, or none once they are all done or dismissed. */
export function useSetupSteps(): Schemas["SetupStep"][] {
  const { id, role } = useCurrentUser()
  const isDismissed = useAppSelector(
    (state) => state.preferences.isSetupDismissedByUserId?.[id]
  )
  const isEnabled =
    (role === "approver" || role === "coordinator") && !isDismissed
  const steps = useApiQuery("/setup", { enabled: isEnabled }).data?.steps ?? []

  return isEnabled && steps.some((step) => !step.isDone) ? steps : []
}
