import { useEffect, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { StyleProp, ViewStyle } from "react-native"
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated"
import { durations } from "styles/theme"
import styles from "./styles"

const REPEAT_FOREVER = -1

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode }

/** Animates `children`, and exposes them as one "Loading" accessibility element. */
export default function Skeleton({ style, children }: Props) {
  const { t } = useTranslation("common")
  const opacity = useSharedValue(1)

  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(0.5, { duration: durations.pulse }),
      REPEAT_FOREVER,
      true
    )
  }, [opacity])

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("states.loading")}
      style={[styles.skeleton, style, { opacity }]}
    >
      {children}
    </Animated.View>
  )
}
