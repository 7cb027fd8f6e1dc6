import Notice from "components/Notice/Notice"
import Phone from "lucide-react-native/icons/phone"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useCurrentUser } from "services/session/useCurrentUser"

/** Asks for the number that a restaurant's call button dials, until the user has one. */
export default function MobileNumberNotice() {
  const { t } = useTranslation("vendorTeam")
  const { navigate } = useRootNavigation()
  const { phone } = useCurrentUser()

  if (phone) return null
  return (
    <Notice
      tone="warning"
      icon={Phone}
      message={t("mobileNumber.message")}
      action={{
        label: t("mobileNumber.add"),
        onPress: () => navigate("Profile", { isPhoneFocused: true }),
      }}
    />
  )
}
