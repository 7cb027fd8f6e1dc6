import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { useContext } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { spacing } from "styles/theme"

/** Returns the padding for the bottom inset, unless a tab bar already applies it. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets()
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined
  return isAboveTabBar ? spacing.md : Math.max(spacing.md, insets.bottom)
}
