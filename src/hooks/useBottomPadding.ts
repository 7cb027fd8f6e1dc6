import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { useContext } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { spacing } from "styles/theme"

/** Padding that clears the home indicator, unless a tab bar already does. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets()
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined
  return isAboveTabBar ? spacing.md : Math.max(spacing.md, insets.bottom)
}
