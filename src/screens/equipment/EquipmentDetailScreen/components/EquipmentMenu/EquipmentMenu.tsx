import ConfirmSheet from "components/ConfirmSheet/ConfirmSheet"
import IconButton from "components/IconButton/IconButton"
import MenuSheet, { type MenuItem } from "components/MenuSheet/MenuSheet"
import { useConfirmedMutation } from "hooks/useConfirmedMutation"
import { useDisclosure } from "hooks/useDisclosure"
import Archive from "lucide-react-native/icons/archive"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Pencil from "lucide-react-native/icons/pencil"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { Equipment } from "services/api/equipment"
import { useApiWrite } from "services/api/useApiWrite"

type Props = {
  equipment: Equipment
  /** The server archives equipment that has jobs instead of deleting it. */
  hasJobs: boolean
}

export default function EquipmentMenu({ equipment, hasJobs }: Props) {
  const { t } = useTranslation(["equipment", "common"])
  const navigation = useRootNavigation()
  const { id: equipmentId, locationId, label } = equipment
  const menu = useDisclosure()
  const removal = useConfirmedMutation(
    useApiWrite("DELETE /equipment/{equipmentId}", {
      params: { path: { equipmentId } },
      showsErrorInline: true,
    }),
    () => navigation.goBack()
  )

  const editItem: MenuItem = {
    label: t("detail.edit"),
    icon: Pencil,
    onPress: () =>
      navigation.navigate("EquipmentForm", { locationId, equipmentId }),
  }
  const removeItem: MenuItem = {
    label: t("detail.remove"),
    icon: Archive,
    isDestructive: true,
    isOnlineOnly: true,
    onPress: removal.open,
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t("common:actions.more")}
        onPress={menu.open}
      />
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={label}
        items={equipment.isArchived ? [editItem] : [editItem, removeItem]}
      />
      <ConfirmSheet
        {...removal.sheetProps}
        title={t("detail.removeTitle", { label })}
        message={t(hasJobs ? "detail.archiveMessage" : "detail.removeMessage")}
        confirmLabel={t("common:actions.remove")}
      />
    </>
  )
}
