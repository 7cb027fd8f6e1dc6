import { useIsFocused } from "@react-navigation/native"
import { useIsInForeground } from "./useIsInForeground"
import { useIsOnline } from "./useIsOnline"

/** Returns true while the screen is focused, in the foreground and online. */
export function useIsViewedOnline(): boolean {
  const isFocused = useIsFocused()
  const isInForeground = useIsInForeground()
  const isOnline = useIsOnline()
  return isFocused && isInForeground && isOnline
}
