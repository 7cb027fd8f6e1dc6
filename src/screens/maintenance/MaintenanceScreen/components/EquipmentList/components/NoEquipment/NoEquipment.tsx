import EmptyState from "components/EmptyState/EmptyState"
import TextButton from "components/TextButton/TextButton"
import { usePermission } from "hooks/usePermission"
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"

export default function NoEquipment({ locationId }: { locationId: string }) {
  const { t } = useTranslation(["equipment", "account"])
  const navigation = useRootNavigation()
  const canManage = usePermission("manage_equipment")

  return (
    <EmptyState
      illustration="kitchen"
      title={t("account:equipment.emptyTitle")}
      message={t("account:equipment.emptyMessage")}
      action={{
        label: t("account:equipment.add"),
        onPress: () => navigation.navigate("EquipmentForm", { locationId }),
      }}
    >
      {canManage && (
        <TextButton
          isCentered
          icon={FileSpreadsheet}
          label={t("import.open")}
          onPress={() => navigation.navigate("EquipmentImport", { locationId })}
        />
      )}
    </EmptyState>
  )
}
