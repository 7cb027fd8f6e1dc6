import ImportScreen from "components/ImportScreen/ImportScreen"
import { useTranslation } from "react-i18next"
import { getCountry } from "react-native-localize"
import { useImportFile, useShareImportTemplate } from "services/api/imports"
import ImportedVendors from "./components/ImportedVendors/ImportedVendors"

export default function VendorImportScreen() {
  const { t } = useTranslation("coordinator")
  const country = getCountry()
  const preview = useImportFile("POST /vendors/import", {
    country,
    dryRun: true,
  })
  const save = useImportFile("POST /vendors/import", { country, dryRun: false })
  const shareTemplate = useShareImportTemplate(
    "/vendors/import/template",
    t("vendors.title")
  )

  if (save.data?.errors.length === 0)
    return <ImportedVendors report={save.data} />
  return (
    <ImportScreen
      title={t("vendors.import")}
      instructions={t("vendorImport.instructions")}
      preview={preview}
      save={save}
      shareTemplate={shareTemplate}
      getSaveLabel={(count) => t("vendorImport.save", { count })}
    />
  )
}
