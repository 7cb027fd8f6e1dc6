import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import { useDisclosure } from "hooks/useDisclosure"
import LogOut from "lucide-react-native/icons/log-out"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import UnsentItemsNotice from "screens/account/components/UnsentItemsNotice/UnsentItemsNotice"
import { useRuntime } from "services/runtime/useRuntime"
import SettingRow from "../SettingRow/SettingRow"

export default function SignOutRow() {
  const { t } = useTranslation("account")
  const { session } = useRuntime()
  const sheet = useDisclosure()
  const [isConfirmed, setIsConfirmed] = useState(false)

  // Signing out unmounts this screen, so the native sheet has to leave first.
  function handleDismissed() {
    if (isConfirmed) session.signOut()
  }

  return (
    <>
      <SettingRow
        icon={LogOut}
        title={t("signOut.label")}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen && !isConfirmed}
        onClose={sheet.close}
        onDismissed={handleDismissed}
        title={t("signOut.title")}
        message={t("signOut.message")}
        confirmLabel={t("signOut.label")}
        onConfirm={() => setIsConfirmed(true)}
      >
        <UnsentItemsNotice />
      </ConfirmSheet>
    </>
  )
}
