import Header from "components/Header/Header"
import IconButton from "components/IconButton/IconButton"
import Screen from "components/Screen/Screen"
import { useHardwareBack } from "hooks/useHardwareBack"
import X from "lucide-react-native/icons/x"
import { useRootNavigation } from "navigation/useRootNavigation"
import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions } from "react-native"
import Animated, { useSharedValue, withTiming } from "react-native-reanimated"
import { durations } from "styles/theme"
import styles from "./styles"

export type SlideDirection = "forward" | "back"

type Props = {
  stepNumber: 1 | 2
  title: string
  subtitle?: string
  /** Read on mount. The first step has none, because the stack slides it in. */
  direction?: SlideDirection
  /** Replaces leaving the screen, for Android's back button too. */
  onBack?: () => void
  isDisabled?: boolean
  footer?: ReactNode
  children: ReactNode
}

export default function StepScreen({
  stepNumber,
  title,
  subtitle,
  direction,
  onBack,
  isDisabled = false,
  footer,
  children,
}: Props) {
  const { t } = useTranslation("request")
  const navigation = useRootNavigation()
  const { width } = useWindowDimensions()
  const translateX = useSharedValue(
    direction ? { forward: width, back: -width }[direction] : 0
  )
  useHardwareBack(onBack)

  useEffect(() => {
    translateX.value = withTiming(0, { duration: durations.short })
  }, [translateX])

  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={subtitle}
          step={{ current: stepNumber, total: 2 }}
          onBack={onBack}
          trailing={
            <IconButton
              icon={X}
              label={t("close")}
              onPress={navigation.goBack}
            />
          }
        />
      }
      footer={footer}
    >
      <Animated.View
        style={[
          styles.content,
          isDisabled && styles.disabled,
          { transform: [{ translateX }] },
        ]}
      >
        {children}
      </Animated.View>
    </Screen>
  )
}
