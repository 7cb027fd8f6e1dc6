import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import MenuSheet, { type MenuItem } from "components/MenuSheet/MenuSheet"
import { useConfirmedMutation } from "hooks/useConfirmedMutation"
import type { Disclosure } from "hooks/useDisclosure"
import UserRoundCog from "lucide-react-native/icons/user-round-cog"
import UserRoundMinus from "lucide-react-native/icons/user-round-minus"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { Member } from "services/api/team"
import { useApiWrite, useCustomWrite } from "services/api/useApiWrite"
import { useCurrentUser } from "services/session/useCurrentUser"
import { joinDetails } from "utils/text"

type Props = { menu: Disclosure; member: Member }

export default function MemberActions({ menu, member }: Props) {
  const { t } = useTranslation(["account", "common"])
  const navigation = useRootNavigation()
  const isCurrentUser = useCurrentUser().id === member.id
  const { name } = member
  const otherRole = member.role === "approver" ? "requester" : "approver"

  function handleRoleChanged() {
    // An approver who changes their own role to requester loses access to this screen.
    if (isCurrentUser) navigation.goBack()
  }

  const roleChange = useConfirmedMutation(
    useCustomWrite("PATCH /members/{memberId}", {
      write: (send) =>
        send({
          params: { path: { memberId: member.id } },
          body: { role: otherRole, expectedValues: { role: member.role } },
        }),
      showsErrorInline: true,
    }),
    handleRoleChanged
  )
  const removal = useConfirmedMutation(
    useApiWrite("DELETE /members/{memberId}", {
      params: { path: { memberId: member.id } },
      showsErrorInline: true,
    })
  )
  const roleItem: MenuItem = {
    label: t(`member.changeRole.${otherRole}`),
    icon: UserRoundCog,
    onPress: roleChange.open,
    isOnlineOnly: true,
  }
  const removalItem: MenuItem = {
    label: t("member.remove"),
    icon: UserRoundMinus,
    onPress: removal.open,
    isOnlineOnly: true,
    isDestructive: true,
  }

  return (
    <>
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={name}
        subtitle={joinDetails([member.email, member.phone])}
        items={member.orgId ? [roleItem, removalItem] : [removalItem]}
      />
      <ConfirmSheet
        {...roleChange.sheetProps}
        title={t(`member.changeRoleTitle.${otherRole}`, { name })}
        message={t(`roleDescriptions.${otherRole}`)}
        confirmLabel={t("member.confirmRole")}
      />
      <ConfirmSheet
        {...removal.sheetProps}
        title={t("member.removeTitle", { name })}
        message={t("member.removeMessage", { name })}
        confirmLabel={t("common:actions.remove")}
      />
    </>
  )
}
