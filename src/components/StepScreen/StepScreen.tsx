import Header from "components/Header/Header"
import IconButton from "components/IconButton/IconButton"
import Screen from "components/Screen/Screen"
import SlideInView, {
  type SlideDirection,
} from "components/SlideInView/SlideInView"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useHardwareBack } from "hooks/useHardwareBack"
import X from "lucide-react-native/icons/x"
import { useRootNavigation } from "navigation/useRootNavigation"
import type { ComponentProps, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import styles from "./styles"

type Props = {
  stepNumber: number
  stepCount: number
  title: string
  subtitle?: string
  direction?: SlideDirection
  /** Overrides the back navigation, including Android's back button. */
  onBack?: () => void
  isDisabled?: boolean
  footer?: ReactNode
  scrollRef?: ComponentProps<typeof Screen>["scrollRef"]
  children: ReactNode
}

export default function StepScreen({
  stepNumber,
  stepCount,
  title,
  subtitle,
  direction,
  onBack,
  isDisabled = false,
  footer,
  scrollRef,
  children,
}: Props) {
  const { t } = useTranslation("common")
  const navigation = useRootNavigation()
  const step = { current: stepNumber, total: stepCount }
  useHardwareBack(onBack)
  useAnnouncement(t("step", step))

  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={subtitle}
          step={step}
          onBack={onBack}
          trailing={
            <IconButton
              icon={X}
              label={t("actions.close")}
              onPress={navigation.goBack}
            />
          }
        />
      }
      footer={footer}
      scrollRef={scrollRef}
    >
      <SlideInView
        direction={direction}
        style={[styles.content, isDisabled && styles.disabled]}
      >
        {children}
      </SlideInView>
    </Screen>
  )
}
