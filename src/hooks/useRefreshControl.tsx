import { useState, type ReactElement } from "react"
import { RefreshControl, type RefreshControlProps } from "react-native"
import { useIsOnline } from "./useIsOnline"
import { colors } from "styles/theme"

/** Shows the spinner only during `onRefresh`, so a background refetch moves nothing. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
  isEnabled = true
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false)
  // Offline, a refetch is paused and does not settle until the next connection.
  const isOnline = useIsOnline()
  if (!onRefresh) {
    return undefined
  }

  const handleRefresh = async () => {
    setIsRefreshing(true)
    try {
      await onRefresh()
    } finally {
      setIsRefreshing(false)
    }
  }

  return (
    <RefreshControl
      enabled={isEnabled}
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      colors={[colors.accent]}
      tintColor={colors.accent}
    />
  )
}
