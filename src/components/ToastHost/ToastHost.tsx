import { TrueSheetOverlay } from "@lodev09/react-native-true-sheet"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import { useEffect } from "react"
import { View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import AppText from "components/AppText/AppText"
import FadeInView from "components/FadeInView/FadeInView"
import Icon from "components/Icon/Icon"
import TextButton from "components/TextButton/TextButton"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useBottomPadding } from "hooks/useBottomPadding"
import { useIsLargeText } from "hooks/useIsLargeText"
import { dismissToast, useCurrentToast } from "services/toast/toast"
import { fontScaleLimits } from "styles/theme"
import styles from "./styles"

const SHORT_DURATION_MS = 3500
const LONG_DURATION_MS = 7000

const TONE_ICONS = { success: CircleCheck, error: CircleAlert }

/** Renders the current toast in front of every sheet. Mount it once. */
export default function ToastHost() {
  const toast = useCurrentToast()
  const paddingBottom = useBottomPadding()
  const isLargeText = useIsLargeText()
  useAnnouncement(toast?.message)

  useEffect(() => {
    if (!toast) return
    const needsAttention = toast.action || toast.tone === "error"
    const timer = setTimeout(
      dismissToast,
      needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS
    )
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  const { message, tone, action } = toast

  function handleAction() {
    dismissToast()
    action?.onPress()
  }

  return (
    <TrueSheetOverlay>
      <KeyboardStickyView
        style={[
          styles.host,
          isLargeText && styles.aboveStackedButtons,
          !action && styles.nonInteractive,
          { paddingBottom },
        ]}
      >
        <FadeInView key={message} style={styles.toast}>
          {tone && <Icon icon={TONE_ICONS[tone]} color="inverse" />}
          <View accessible role="alert" style={styles.message}>
            <AppText
              variant="label"
              color="inverse"
              maxFontSizeMultiplier={fontScaleLimits.moderate}
            >
              {message}
            </AppText>
          </View>
          {action && (
            <TextButton
              isCentered
              label={action.label}
              color="inverse"
              onPress={handleAction}
            />
          )}
        </FadeInView>
      </KeyboardStickyView>
    </TrueSheetOverlay>
  )
}
