import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useApiWrite } from "services/api/useApiWrite"
import { useVendor } from "services/api/vendors"
import VendorForm from "../components/VendorForm/VendorForm"

export default function EditVendorScreen({ route }: ScreenProps<"EditVendor">) {
  const { t } = useTranslation("coordinator")
  const { vendorId } = route.params
  const vendor = useVendor(vendorId)
  const update = useApiWrite("PATCH /vendors/{vendorId}", {
    params: { path: { vendorId } },
  })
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
