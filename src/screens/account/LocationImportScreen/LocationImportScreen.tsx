import ImportScreen from "components/ImportScreen/ImportScreen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import {
  useImportLocations,
  useShareLocationTemplate,
} from "services/api/locationImport"
import ImportedLocations from "./components/ImportedLocations/ImportedLocations"

export default function LocationImportScreen({
  route,
}: ScreenProps<"LocationImport">) {
  const { t } = useTranslation("account")
  const { orgId, orgName } = route.params ?? {}
  const preview = useImportLocations({ orgId, dryRun: true })
  const save = useImportLocations({ orgId, dryRun: false })
  const shareTemplate = useShareLocationTemplate()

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
