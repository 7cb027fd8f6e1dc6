import ImportScreen from "components/ImportScreen/ImportScreen"
import { useTranslation } from "react-i18next"
import {
  useImportVendors,
  useShareVendorTemplate,
} from "services/api/vendorImport"
import ImportedVendors from "./components/ImportedVendors/ImportedVendors"

export default function VendorImportScreen() {
  const { t } = useTranslation("coordinator")
  const preview = useImportVendors({ dryRun: true })
  const save = useImportVendors({ dryRun: false })
  const shareTemplate = useShareVendorTemplate()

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
