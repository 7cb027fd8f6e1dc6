import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import { useConfirmation } from "hooks/useConfirmation"
import LogOut from "lucide-react-native/icons/log-out"
import { useTranslation } from "react-i18next"
import UnsentItemsNotice from "screens/account/components/UnsentItemsNotice/UnsentItemsNotice"
import { useRuntime } from "services/runtime/useRuntime"
import SettingRow from "../SettingRow/SettingRow"

export default function SignOutRow() {
  const { t } = useTranslation("account")
  const { session } = useRuntime()
  const confirmation = useConfirmation(() => session.signOut())

  return (
    <>
      <SettingRow
        icon={LogOut}
        title={t("signOut.label")}
        onPress={confirmation.open}
      />
      <ConfirmSheet
        {...confirmation.sheetProps}
        title={t("signOut.title")}
        message={t("signOut.message")}
        confirmLabel={t("signOut.label")}
      >
        <UnsentItemsNotice />
      </ConfirmSheet>
    </>
  )
}
