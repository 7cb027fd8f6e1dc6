import type ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import type { MenuItem } from "components/MenuSheet/MenuSheet"
import { useConfirmedMutation } from "hooks/useConfirmedMutation"
import UserRoundCog from "lucide-react-native/icons/user-round-cog"
import type { ComponentProps } from "react"
import { useTranslation } from "react-i18next"
import type { Member } from "services/api/team"
import { useCustomWrite } from "services/api/useApiWrite"

type LevelChange = {
  menuItem: MenuItem
  sheetProps: ComponentProps<typeof ConfirmSheet>
}

/** Switches the vendor user `member` between the office and technician levels. */
export function useLevelChange(member: Member): LevelChange {
  const { t } = useTranslation("vendorTeam")
  const { id: memberId, name } = member
  const accessLevel = member.accessLevel === "office" ? "technician" : "office"
  const change = useConfirmedMutation(
    useCustomWrite("PATCH /members/{memberId}", {
      write: (send) =>
        send({ params: { path: { memberId } }, body: { accessLevel } }),
      showsErrorInline: true,
    })
  )

  return {
    menuItem: {
      label: t(`levelChange.${accessLevel}.label`),
      icon: UserRoundCog,
      onPress: change.open,
      isOnlineOnly: true,
    },
    sheetProps: {
      ...change.sheetProps,
      title: t(`levelChange.${accessLevel}.title`, { name }),
      message: t(`levelChange.${accessLevel}.message`, { name }),
      confirmLabel: t("levelChange.confirm"),
    },
  }
}
