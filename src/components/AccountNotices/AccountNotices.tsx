import Notice from "components/Notice/Notice"
import { useExternalLinks } from "hooks/useExternalLinks"
import MailWarning from "lucide-react-native/icons/mail-warning"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { getUnverifiedEmail } from "services/session/getUnverifiedEmail"
import { useCurrentUser } from "services/session/useCurrentUser"

/** Reports a suspension and an unverified address. Renders nothing without either. */
export default function AccountNotices() {
  const { t } = useTranslation("account")
  const { navigate } = useRootNavigation()
  const { callPhone } = useExternalLinks()
  const user = useCurrentUser()
  const email = getUnverifiedEmail(user)

  return (
    <>
      {user.isOrganisationSuspended && (
        <Notice
          tone="accent"
          title={t("suspension.title")}
          message={t("suspension.message")}
          action={
            user.supportPhone
              ? {
                  label: t("links.support"),
                  onPress: () => callPhone(user.supportPhone),
                }
              : undefined
          }
        />
      )}
      {!user.isEmailVerified && (
        <Notice
          tone="warning"
          icon={MailWarning}
          title={t("email.unreachableTitle")}
          message={
            email
              ? t("email.unreachableMessage", { email })
              : t("email.released")
          }
          action={{
            label: t(email ? "email.enterCode" : "email.add"),
            onPress: () => navigate("EmailAddress"),
          }}
        />
      )}
    </>
  )
}
