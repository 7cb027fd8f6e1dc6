import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { getCountry } from "react-native-localize"
import { useCreateVendor } from "services/api/vendors"
import { useVendorForm } from "../components/VendorForm/useVendorForm"
import VendorForm from "../components/VendorForm/VendorForm"

export default function NewVendorScreen({
  navigation,
}: ScreenProps<"NewVendor">) {
  const { t } = useTranslation("coordinator")
  const createVendor = useCreateVendor()
  const form = useVendorForm()

  return (
    <VendorForm
      form={form}
      title={t("vendorForm.newTitle")}
      saveLabel={t("vendorForm.create")}
      successMessage={t("vendorForm.created")}
      isSaving={createVendor.isPending}
      onSave={(values, { onSuccess, onError }) =>
        createVendor.mutate(
          { ...values, country: getCountry() },
          {
            onError,
            onSuccess(vendor) {
              onSuccess()
              navigation.navigate("VendorDetail", { vendorId: vendor.id })
            },
          }
        )
      }
    />
  )
}
