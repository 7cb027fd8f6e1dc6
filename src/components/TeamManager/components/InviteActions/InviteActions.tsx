import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import MenuSheet from "components/MenuSheet/MenuSheet"
import { useConfirmedMutation } from "hooks/useConfirmedMutation"
import type { Disclosure } from "hooks/useDisclosure"
import MailX from "lucide-react-native/icons/mail-x"
import Send from "lucide-react-native/icons/send"
import { useTranslation } from "react-i18next"
import type { Invite, SentInvite } from "services/api/team"
import { useApiWrite } from "services/api/useApiWrite"
import { formatPosition } from "utils/positions"

type Props = {
  menu: Disclosure
  invite: Invite
  onResent: (invite: SentInvite) => void
}

export default function InviteActions({ menu, invite, onResent }: Props) {
  const { t } = useTranslation("account")
  const { email } = invite
  const resend = useConfirmedMutation(
    useApiWrite("POST /invites/{inviteId}/resend", {
      params: { path: { inviteId: invite.id } },
      showsErrorInline: true,
    }),
    onResent
  )
  const revoke = useConfirmedMutation(
    useApiWrite("DELETE /invites/{inviteId}", {
      params: { path: { inviteId: invite.id } },
      showsErrorInline: true,
    })
  )

  return (
    <>
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={email}
        subtitle={formatPosition(invite)}
        items={[
          {
            label: t("invite.resend"),
            icon: Send,
            onPress: resend.open,
            isOnlineOnly: true,
          },
          {
            label: t("invite.revoke"),
            icon: MailX,
            onPress: revoke.open,
            isOnlineOnly: true,
            isDestructive: true,
          },
        ]}
      />
      <ConfirmSheet
        {...resend.sheetProps}
        title={t("invite.resendTitle")}
        message={t("invite.resendMessage", { email })}
        confirmLabel={t("invite.resend")}
      />
      <ConfirmSheet
        {...revoke.sheetProps}
        title={t("invite.revokeTitle")}
        message={t("invite.revokeMessage", { email })}
        confirmLabel={t("invite.revoke")}
      />
    </>
  )
}
