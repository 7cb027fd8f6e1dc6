import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import { useEdit } from "hooks/useEdit"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { getCountry } from "react-native-localize"
import { useApiWrite } from "services/api/useApiWrite"
import { useVendor } from "services/api/vendors"
import { formatDate } from "utils/dateFormat"
import {
  getVendorValues,
  useVendorForm,
} from "../components/VendorForm/useVendorForm"
import VendorForm from "../components/VendorForm/VendorForm"

export default function EditVendorScreen({ route }: ScreenProps<"EditVendor">) {
  const { t } = useTranslation("coordinator")
  const { vendorId } = route.params
  const vendor = useVendor(vendorId)
  const update = useApiWrite("PATCH /vendors/{vendorId}", {
    params: { path: { vendorId } },
  })
  const form = useVendorForm(vendor.data)
  const saveEdit = useEdit({
    form,
    record: vendor.data,
    getValues: getVendorValues,
    getValueLabels: ({ unavailableUntil, insuranceExpiresOn }) => ({
      unavailableUntil: unavailableUntil && formatDate(unavailableUntil),
      insuranceExpiresOn: insuranceExpiresOn && formatDate(insuranceExpiresOn),
    }),
    mutation: {
      error: update.error,
      mutate: (edit, callbacks) =>
        update.mutate({ ...edit, country: getCountry() }, callbacks),
    },
  })
  const title = t("vendorForm.editTitle")

  if (!vendor.data) return <FormFallbackScreen title={title} query={vendor} />
  return (
    <VendorForm
      form={form}
      vendor={vendor.data}
      title={title}
      successMessage={t("vendorForm.saved")}
      isSaving={update.isPending}
      onSave={saveEdit}
    />
  )
}
