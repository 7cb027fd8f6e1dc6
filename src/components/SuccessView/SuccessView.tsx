import { useEffect, type ReactNode } from "react"
import { View } from "react-native"
import Animated, { useSharedValue, withSpring } from "react-native-reanimated"
import AppText from "components/AppText/AppText"
import FadeInView from "components/FadeInView/FadeInView"
import Illustration, {
  type IllustrationName,
} from "components/Illustration/Illustration"
import { useAnnouncement } from "hooks/useAnnouncement"
import styles from "./styles"

type Props = {
  illustration: IllustrationName
  title: string
  message?: string
  children?: ReactNode
}

/** Reanimated skips the spring when Reduce Motion is on. */
export default function SuccessView({
  illustration,
  title,
  message,
  children,
}: Props) {
  const scale = useSharedValue(0.6)
  useAnnouncement(title)

  useEffect(() => {
    scale.value = withSpring(1, { duration: 500, dampingRatio: 0.55 })
  }, [scale])

  return (
    <FadeInView style={styles.container}>
      <Animated.View style={[styles.illustration, { transform: [{ scale }] }]}>
        <Illustration name={illustration} />
      </Animated.View>
      <View style={styles.text}>
        <AppText role="heading" variant="question" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="secondary" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </FadeInView>
  )
}
