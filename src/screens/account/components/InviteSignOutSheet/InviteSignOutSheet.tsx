import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import type { SheetVisibilityProps } from "components/SheetFrame/SheetFrame"
import { useTranslation } from "react-i18next"
import { useCurrentUser } from "services/session/useCurrentUser"
import UnsentItemsNotice from "../UnsentItemsNotice/UnsentItemsNotice"

type Props = SheetVisibilityProps & { onConfirm: () => void }

export default function InviteSignOutSheet(props: Props) {
  const { t } = useTranslation("account")
  const { email } = useCurrentUser()

  return (
    <ConfirmSheet
      {...props}
      title={t("inviteSignOut.title")}
      message={t("inviteSignOut.message", { email })}
      confirmLabel={t("inviteSignOut.confirm")}
      cancelLabel={t("inviteSignOut.cancel")}
    >
      <UnsentItemsNotice />
    </ConfirmSheet>
  )
}
