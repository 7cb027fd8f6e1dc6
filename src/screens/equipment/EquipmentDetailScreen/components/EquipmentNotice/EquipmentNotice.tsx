import Notice from "components/Notice/Notice"
import ReplacementNotice from "components/ReplacementNotice/ReplacementNotice"
import { usePermission } from "hooks/usePermission"
import Archive from "lucide-react-native/icons/archive"
import Scale from "lucide-react-native/icons/scale"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { Equipment } from "services/api/equipment"
import type { EquipmentHistory } from "services/api/equipmentReports"
import { useLocation } from "services/api/locations"

type Props = { equipment: Equipment; history: EquipmentHistory | undefined }

export default function EquipmentNotice({ equipment, history }: Props) {
  const { t } = useTranslation(["equipment", "request"])
  const navigation = useRootNavigation()
  const canManage = usePermission("manage_equipment")
  const {
    id: equipmentId,
    locationId,
    installedOn,
    replacementCost,
  } = equipment
  const location = useLocation(locationId).data

  function describeMissingInputs() {
    if (installedOn) return t("advice.missingCostMessage")
    if (replacementCost) return t("advice.missingDateMessage")
    return t("advice.missingMessage")
  }

  if (location?.isArchived) {
    return (
      <Notice
        tone="neutral"
        icon={Archive}
        title={t("request:archivedLocation.title", { location: location.name })}
        message={t("request:archivedLocation.message")}
      />
    )
  }
  if (equipment.isArchived) {
    return (
      <Notice
        tone="neutral"
        icon={Archive}
        title={t("detail.archivedTitle")}
        message={t("detail.archivedMessage")}
      />
    )
  }
  if (history?.advice) {
    return (
      <ReplacementNotice advice={history.advice} currency={history.currency} />
    )
  }
  const hasAdviceInputs = installedOn && replacementCost
  if (hasAdviceInputs || !canManage || !history?.repairCount) return null
  return (
    <Notice
      icon={Scale}
      title={t("advice.missingTitle")}
      message={describeMissingInputs()}
      action={{
        label: t("advice.addDetails"),
        onPress: () =>
          navigation.navigate("EquipmentForm", { locationId, equipmentId }),
      }}
    />
  )
}
