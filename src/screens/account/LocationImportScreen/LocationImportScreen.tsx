import ImportScreen from "components/ImportScreen/ImportScreen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useImportFile, useShareImportTemplate } from "services/api/imports"
import ImportedLocations from "./components/ImportedLocations/ImportedLocations"

export default function LocationImportScreen({
  route,
}: ScreenProps<"LocationImport">) {
  const { t } = useTranslation("account")
  const { orgId, orgName } = route.params ?? {}
  const preview = useImportFile("POST /locations/import", {
    orgId,
    dryRun: true,
  })
  const save = useImportFile("POST /locations/import", { orgId, dryRun: false })
  const shareTemplate = useShareImportTemplate(
    "/locations/import/template",
    t("location.listTitle")
  )

  if (save.data?.errors.length === 0) {
    return <ImportedLocations orgName={orgName} report={save.data} />
  }
  return (
    <ImportScreen
      title={t("locationImport.title")}
      subtitle={orgName}
      instructions={t("locationImport.instructions")}
      preview={preview}
      save={save}
      shareTemplate={shareTemplate}
      getSaveLabel={(count) => t("locationImport.save", { count })}
    />
  )
}
