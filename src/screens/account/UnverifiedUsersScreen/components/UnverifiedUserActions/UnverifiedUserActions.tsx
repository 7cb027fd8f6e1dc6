import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import MenuSheet, { type MenuItem } from "components/MenuSheet/MenuSheet"
import { useConfirmedMutation } from "hooks/useConfirmedMutation"
import { type Disclosure, useDisclosure } from "hooks/useDisclosure"
import MailCheck from "lucide-react-native/icons/mail-check"
import MailX from "lucide-react-native/icons/mail-x"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { useApiWrite } from "services/api/useApiWrite"
import { joinDetails } from "utils/text"
import VerifyEmailSheet from "../VerifyEmailSheet/VerifyEmailSheet"

type Props = { menu: Disclosure; user: Schemas["UnverifiedUser"] }

export default function UnverifiedUserActions({ menu, user }: Props) {
  const { t } = useTranslation("account")
  const { name, email } = user
  const verificationSheet = useDisclosure()
  const release = useConfirmedMutation(
    useApiWrite("DELETE /unverified-users/{userId}/email", {
      params: { path: { userId: user.id } },
      showsErrorInline: true,
    })
  )
  const verifyItem: MenuItem = {
    label: t("unverified.verify"),
    icon: MailCheck,
    onPress: verificationSheet.open,
    isOnlineOnly: true,
  }
  const releaseItem: MenuItem = {
    label: t("unverified.release"),
    icon: MailX,
    onPress: release.open,
    isOnlineOnly: true,
    isDestructive: true,
  }

  return (
    <>
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={name}
        subtitle={joinDetails([email, user.phone])}
        items={email ? [verifyItem, releaseItem] : [verifyItem]}
      />
      <VerifyEmailSheet sheet={verificationSheet} user={user} />
      <ConfirmSheet
        {...release.sheetProps}
        title={t("unverified.releaseTitle")}
        message={t("unverified.releaseMessage", { name, email })}
        confirmLabel={t("unverified.releaseConfirm")}
      />
    </>
  )
}
