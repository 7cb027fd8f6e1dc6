import { useEffect, type ReactNode } from "react"
import type { StyleProp, ViewStyle } from "react-native"
import Animated, { useSharedValue, withTiming } from "react-native-reanimated"
import { durations } from "styles/theme"

type Props = {
  /** Read on mount. Pass `false` for content that was ready in the first frame. */
  isAnimated?: boolean
  style?: StyleProp<ViewStyle>
  testID?: string
  children: ReactNode
}

/** Reanimated skips the fade when Reduce Motion is on. */
export default function FadeInView({
  isAnimated = true,
  style,
  testID,
  children,
}: Props) {
  const opacity = useSharedValue(isAnimated ? 0 : 1)

  useEffect(() => {
    opacity.value = withTiming(1, { duration: durations.fade })
  }, [opacity])

  return (
    <Animated.View testID={testID} style={[style, { opacity }]}>
      {children}
    </Animated.View>
  )
}
