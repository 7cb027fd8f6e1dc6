import { useIsFocused } from "@react-navigation/native"
import { useIsInForeground } from "./useIsInForeground"
import { useIsOnline } from "./useIsOnline"

/** True while the user can see this screen and the server can be told so. */
export function useIsViewedOnline(): boolean {
  const isFocused = useIsFocused()
  const isInForeground = useIsInForeground()
  const isOnline = useIsOnline()
  return isFocused && isInForeground && isOnline
}
