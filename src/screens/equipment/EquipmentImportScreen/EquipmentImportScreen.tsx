import ImportScreen from "components/ImportScreen/ImportScreen"
import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import { useCoordinatorCaption } from "hooks/useCoordinatorCaption"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useImportFile, useShareImportTemplate } from "services/api/imports"
import { useLocation } from "services/api/locations"
import ImportedEquipment from "./components/ImportedEquipment/ImportedEquipment"

export default function EquipmentImportScreen({
  route,
}: ScreenProps<"EquipmentImport">) {
  const { t } = useTranslation("equipment")
  const { locationId } = route.params
  const location = useLocation(locationId)
  const coordinatorCaption = useCoordinatorCaption(locationId)
  const preview = useImportFile("POST /equipment/import", {
    locationId,
    dryRun: true,
  })
  const save = useImportFile("POST /equipment/import", {
    locationId,
    dryRun: false,
  })
  const shareTemplate = useShareImportTemplate(
    "/equipment/import/template",
    t("title")
  )

  if (!location.data) {
    return <FormFallbackScreen title={t("import.title")} query={location} />
  }
  if (save.data?.errors.length === 0) {
    return <ImportedEquipment location={location.data} report={save.data} />
  }
  return (
    <ImportScreen
      title={t("import.title")}
      subtitle={coordinatorCaption ?? location.data.name}
      instructions={t("import.instructions")}
      preview={preview}
      save={save}
      shareTemplate={shareTemplate}
      getSaveLabel={(count) => t("import.save", { count })}
    />
  )
}
