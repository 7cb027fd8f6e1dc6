import { zodResolver } from "@hookform/resolvers/zod"
import AppText from "components/AppText/AppText"
import BusinessFields from "components/BusinessFields/BusinessFields"
import {
  businessSchema,
  getBusinessValues,
} from "components/BusinessFields/businessForm"
import Card from "components/Card/Card"
import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import FormScreen from "components/FormScreen/FormScreen"
import Section from "components/Section/Section"
import { useEdit } from "hooks/useEdit"
import { FormProvider, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useApiWrite } from "services/api/useApiWrite"
import { useOwnVendor, useOwnVendorId } from "../hooks/useOwnVendor"

export default function BusinessDetailsScreen() {
  const { t } = useTranslation("receivables")
  const vendor = useOwnVendor()
  const update = useApiWrite("PATCH /vendors/{vendorId}", {
    params: { path: { vendorId: useOwnVendorId() } },
  })
  const form = useForm({
    resolver: zodResolver(businessSchema),
    defaultValues: getBusinessValues(vendor.data),
  })
  const saveEdit = useEdit({
    form,
    record: vendor.data,
    getValues: getBusinessValues,
    mutation: update,
  })
  const title = t("business.headerTitle")

  if (!vendor.data) return <FormFallbackScreen title={title} query={vendor} />
  return (
    <FormScreen
      title={title}
      form={form}
      onSave={saveEdit}
      isSaving={update.isPending}
      successMessage={t("business.saved")}
    >
      <AppText color="secondary">{t("business.scope")}</AppText>
      <FormProvider {...form}>
        <BusinessFields />
      </FormProvider>
      <Section title={t("business.instructions")} gap="sm">
        <Card>
          <AppText selectable>
            {vendor.data.paymentInstructions || t("business.noInstructions")}
          </AppText>
        </Card>
        <AppText variant="caption" color="secondary">
          {t("business.instructionsHint")}
        </AppText>
      </Section>
    </FormScreen>
  )
}
