import { TrueSheetOverlay } from "@lodev09/react-native-true-sheet"
import AppText from "components/AppText/AppText"
import Column from "components/Column/Column"
import FadeInView from "components/FadeInView/FadeInView"
import IconButton from "components/IconButton/IconButton"
import IconTile from "components/IconTile/IconTile"
import Touchable from "components/Touchable/Touchable"
import { useAnnouncement } from "hooks/useAnnouncement"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { sizes } from "styles/theme"
import { openTarget } from "../../notificationTarget"
import styles from "./styles"
import { useIncomingAlert } from "./useIncomingAlert"

export default function NotificationBanner() {
  const { t } = useTranslation("notifications")
  const insets = useSafeAreaInsets()
  const [alert, dismissAlert] = useIncomingAlert()
  useAnnouncement(alert?.title)

  if (!alert) return null
  const { icon, title, body, target } = alert

  function handlePress() {
    dismissAlert()
    openTarget(target ?? { name: "Notifications" })
  }

  return (
    <TrueSheetOverlay>
      <FadeInView
        key={title}
        testID="notification-banner"
        style={[styles.banner, { marginTop: insets.top }]}
      >
        <Touchable onPress={handlePress} style={styles.content}>
          <IconTile icon={icon} />
          <Column isFlexible>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption" color="secondary" numberOfLines={2}>
              {body}
            </AppText>
          </Column>
        </Touchable>
        <IconButton
          icon={X}
          label={t("dismiss")}
          size={sizes.icon}
          color="secondary"
          onPress={dismissAlert}
        />
      </FadeInView>
    </TrueSheetOverlay>
  )
}
