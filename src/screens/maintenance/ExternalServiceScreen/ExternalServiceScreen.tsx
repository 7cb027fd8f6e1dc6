import { zodResolver } from "@hookform/resolvers/zod"
import AppText from "components/AppText/AppText"
import CertificatePicker from "components/CertificatePicker/CertificatePicker"
import FormDateField from "components/FormDateField/FormDateField"
import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import FormPickerField from "components/FormPickerField/FormPickerField"
import FormScreen from "components/FormScreen/FormScreen"
import FormTextField from "components/FormTextField/FormTextField"
import { useCoordinatorCaption } from "hooks/useCoordinatorCaption"
import type { ScreenProps } from "navigation/types"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useRecordExternalService } from "services/api/inspections"
import { type FormCertificates, NO_CERTIFICATES } from "services/api/uploads"
import { useApiQuery } from "services/api/useApiQuery"
import { getToday } from "utils/dates"
import {
  createChoiceSchema,
  createDateSchema,
  createTextSchema,
} from "utils/validation"
import { z } from "zod/v3"

const schema = z.object({
  categoryId: createChoiceSchema(),
  doneOn: createDateSchema(),
  providerName: createTextSchema({ max: 120 }),
  certificates: z.custom<FormCertificates>(),
})

export default function ExternalServiceScreen({
  route,
}: ScreenProps<"ExternalService">) {
  const { t } = useTranslation("maintenance")
  const { locationId, categoryId = "" } = route.params
  const coordinatorCaption = useCoordinatorCaption(locationId)
  const record = useApiQuery("/locations/{locationId}/inspection-record", {
    params: { path: { locationId } },
  })
  const recordService = useRecordExternalService(locationId)
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      categoryId,
      doneOn: "",
      providerName: "",
      certificates: NO_CERTIFICATES,
    },
  })
  const { control } = form

  if (!record.data)
    return (
      <FormFallbackScreen title={t("externalService.title")} query={record} />
    )

  const { summary, items } = record.data
  return (
    <FormScreen
      title={t("externalService.title")}
      subtitle={coordinatorCaption ?? summary.locationName}
      form={form}
      onSave={recordService.mutate}
      isSaving={recordService.isPending}
      saveLabel={t("externalService.save")}
      successMessage={t("externalService.saved")}
    >
      <AppText color="secondary">{t("externalService.hint")}</AppText>
      <FormPickerField
        control={control}
        name="categoryId"
        label={t("fields.category")}
        options={items
          .filter((item) => item.status !== "not_applicable")
          .map((item) => ({
            value: item.categoryId,
            label: item.categoryName,
          }))}
      />
      <FormDateField
        control={control}
        name="doneOn"
        label={t("externalService.date")}
        maxDate={getToday(summary.timezone)}
      />
      <FormTextField
        control={control}
        name="providerName"
        label={t("externalService.provider")}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <CertificatePicker control={control} name="certificates" />
    </FormScreen>
  )
}
