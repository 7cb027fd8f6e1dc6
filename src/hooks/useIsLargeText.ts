import { useWindowDimensions } from "react-native"
import { fontScaleLimits } from "styles/theme"

/** True when the system text size needs side-by-side content to stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > fontScaleLimits.compact
}
