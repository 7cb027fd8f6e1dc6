import { type ReactNode, useEffect } from "react"
import {
  type StyleProp,
  useWindowDimensions,
  type ViewStyle,
} from "react-native"
import Animated, { useSharedValue, withTiming } from "react-native-reanimated"
import { durations } from "styles/theme"

export type SlideDirection = "forward" | "back"

type Props = {
  /** Read on mount. Omit it for a flow's first step, which the stack animates. */
  direction?: SlideDirection
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Animates `children` in `direction`, unless Reduce Motion is on. */
export default function SlideInView({ direction, style, children }: Props) {
  const { width } = useWindowDimensions()
  const translateX = useSharedValue(
    direction ? { forward: width, back: -width }[direction] : 0
  )

  useEffect(() => {
    translateX.value = withTiming(0, { duration: durations.short })
  }, [translateX])

  return (
    <Animated.View style={[style, { transform: [{ translateX }] }]}>
      {children}
    </Animated.View>
  )
}
