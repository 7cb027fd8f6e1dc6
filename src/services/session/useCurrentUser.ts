import { createContext, useContext, useSyncExternalStore } from "react"
import { useRuntime } from "services/runtime/useRuntime"
import type { CurrentUser } from "./Session"

export const CurrentUserContext = createContext<CurrentUser | null>(null)

/** Returns the signed-in user, or null when signed out. */
export function useSessionUser(): CurrentUser | null {
  const { session } = useRuntime()
  return useSyncExternalStore(session.changes.subscribe, () => session.user)
}

/** Returns the user of a screen that is only mounted while signed in. */
export function useCurrentUser(): CurrentUser {
  const user = useContext(CurrentUserContext)
  if (!user) throw new Error("useCurrentUser requires a signed-in user")
  return user
}
