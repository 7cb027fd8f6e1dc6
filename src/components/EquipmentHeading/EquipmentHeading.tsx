import AppText from "components/AppText/AppText"
import IconButton from "components/IconButton/IconButton"
import MenuSheet, { type MenuItem } from "components/MenuSheet/MenuSheet"
import Row from "components/Row/Row"
import TextButton from "components/TextButton/TextButton"
import { useDisclosure } from "hooks/useDisclosure"
import { usePermission } from "hooks/usePermission"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet"
import QrCode from "lucide-react-native/icons/qr-code"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { useShareLocationLabels } from "services/api/equipmentLabels"
import type { Location } from "services/api/locations"
import styles from "./styles"

type Props = { title: string; location: Location; hasAddButton?: boolean }

/** The heading of `location`'s equipment list, with its bulk actions. */
export default function EquipmentHeading({
  title,
  location,
  hasAddButton = false,
}: Props) {
  const { t } = useTranslation(["equipment", "common"])
  const navigation = useRootNavigation()
  const canManage = usePermission("manage_equipment")
  const menu = useDisclosure()
  const shareLabels = useShareLocationLabels()
  const { id: locationId, name } = location

  const printItem: MenuItem = {
    label: t("labels.printAll"),
    subtitle: t("labels.hint"),
    icon: QrCode,
    isOnlineOnly: true,
    onPress: () => shareLabels.mutate(location),
  }
  const importItem: MenuItem = {
    label: t("import.open"),
    subtitle: t("import.hint"),
    icon: FileSpreadsheet,
    onPress: () => navigation.navigate("EquipmentImport", { locationId }),
  }

  return (
    <Row gap="xs">
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {hasAddButton && (
        <TextButton
          label={t("common:actions.add")}
          accessibilityLabel={t("list.addAt", { name })}
          onPress={() => navigation.navigate("EquipmentForm", { locationId })}
        />
      )}
      <IconButton
        icon={Ellipsis}
        label={t("list.actionsAt", { name })}
        isLoading={shareLabels.isPending}
        onPress={menu.open}
        style={styles.menuButton}
      />
      <MenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t("title")}
        subtitle={name}
        items={canManage ? [printItem, importItem] : [printItem]}
      />
    </Row>
  )
}
