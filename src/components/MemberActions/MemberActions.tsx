import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import MenuSheet, { type MenuItem } from "components/MenuSheet/MenuSheet"
import { useConfirmedMutation } from "hooks/useConfirmedMutation"
import type { Disclosure } from "hooks/useDisclosure"
import { useExternalLinks } from "hooks/useExternalLinks"
import { usePermission } from "hooks/usePermission"
import Phone from "lucide-react-native/icons/phone"
import UserRoundMinus from "lucide-react-native/icons/user-round-minus"
import { useTranslation } from "react-i18next"
import type { Member } from "services/api/team"
import { useApiWrite } from "services/api/useApiWrite"
import { useCurrentUser } from "services/session/useCurrentUser"
import { useLevelChange } from "./useLevelChange"

type Props = { menu: Disclosure; member: Member; onRemoved?: () => void }

export default function MemberActions({ menu, member, onRemoved }: Props) {
  const { t } = useTranslation(["account", "common", "vendorTeam"])
  const { name, phone } = member
  const isCurrentUser = useCurrentUser().id === member.id
  const { callPhone } = useExternalLinks()
  const canChangeLevel =
    usePermission("manage_all_members") && member.role === "vendor"
  const levelChange = useLevelChange(member)
  const removal = useConfirmedMutation(
    useApiWrite("DELETE /members/{memberId}", {
      params: { path: { memberId: member.id } },
      showsErrorInline: true,
    }),
    onRemoved
  )
  const removalMessageKey =
    member.role === "vendor"
      ? "vendorTeam:removeMessage"
      : "member.removeMessage"

  const items: MenuItem[] = []
  if (phone && !isCurrentUser) {
    items.push({
      label: t("vendorTeam:call", { phone }),
      icon: Phone,
      onPress: () => callPhone(phone),
    })
  }
  if (canChangeLevel) items.push(levelChange.menuItem)
  items.push({
    label: t("member.remove"),
    icon: UserRoundMinus,
    onPress: removal.open,
    isOnlineOnly: true,
    isDestructive: true,
  })

  return (
    <>
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={name}
        subtitle={member.email}
        items={items}
      />
      {canChangeLevel && <ConfirmSheet {...levelChange.sheetProps} />}
      <ConfirmSheet
        {...removal.sheetProps}
        title={t("member.removeTitle", { name })}
        message={t(removalMessageKey, { name })}
        confirmLabel={t("common:actions.remove")}
      />
    </>
  )
}
