import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import MenuSheet from "components/MenuSheet/MenuSheet"
import { useConfirmedMutation } from "hooks/useConfirmedMutation"
import type { Disclosure } from "hooks/useDisclosure"
import UserRoundMinus from "lucide-react-native/icons/user-round-minus"
import { useTranslation } from "react-i18next"
import type { Member } from "services/api/team"
import { useApiWrite } from "services/api/useApiWrite"
import { joinDetails } from "utils/text"

type Props = { menu: Disclosure; member: Member; onRemoved?: () => void }

export default function MemberActions({ menu, member, onRemoved }: Props) {
  const { t } = useTranslation(["account", "common"])
  const { name } = member
  const removal = useConfirmedMutation(
    useApiWrite("DELETE /members/{memberId}", {
      params: { path: { memberId: member.id } },
      showsErrorInline: true,
    }),
    onRemoved
  )
  const removalItem = {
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
        items={[removalItem]}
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
