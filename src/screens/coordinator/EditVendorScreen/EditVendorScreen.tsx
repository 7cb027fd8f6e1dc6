import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useUpdateVendor, useVendor } from "services/api/vendors"
import VendorForm from "../components/VendorForm/VendorForm"

export default function EditVendorScreen({ route }: ScreenProps<"EditVendor">) {
  const { t } = useTranslation("coordinator")
  const vendor = useVendor(route.params.vendorId)
  const update = useUpdateVendor(route.params.vendorId)
  const title = t("vendorForm.editTitle")

  if (!vendor.data) return <FormFallbackScreen title={title} query={vendor} />
  return (
    <VendorForm
      vendor={vendor.data}
      title={title}
      successMessage={t("vendorForm.saved")}
      isSaving={update.isPending}
      onSave={update.mutate}
    />
  )
}
