import { zodResolver } from "@hookform/resolvers/zod"
import AppText from "components/AppText/AppText"
import FormDecimalField from "components/FormDecimalField/FormDecimalField"
import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import FormScreen from "components/FormScreen/FormScreen"
import { useEdit } from "hooks/useEdit"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { useApiQuery } from "services/api/useApiQuery"
import { useApiWrite } from "services/api/useApiWrite"
import { formatDecimalInput } from "utils/decimalInput"
import { createOptionalDecimalSchema } from "utils/validation"
import { z } from "zod/v3"
import CallOutEstimate from "./components/CallOutEstimate/CallOutEstimate"
import LimitEffect from "./components/LimitEffect/LimitEffect"

const limitSchema = createOptionalDecimalSchema()
const schema = z.object({ emergencyApprovalLimit: limitSchema })

function getValues(organisation?: Schemas["Organisation"]) {
  return {
    emergencyApprovalLimit: formatDecimalInput(
      organisation?.emergencyApprovalLimit
    ),
  }
}

export default function EmergencyLimitScreen() {
  const { t } = useTranslation("account")
  const organisation = useApiQuery("/organisation")
  const updateOrganisation = useApiWrite("PATCH /organisation")
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: getValues(organisation.data),
  })
  const saveEdit = useEdit({
    form,
    record: organisation.data,
    getValues,
    mutation: updateOrganisation,
  })
  const limitText = useWatch({
    control: form.control,
    name: "emergencyApprovalLimit",
  })

  function handleSuggestionPress(limit: string) {
    form.setValue("emergencyApprovalLimit", formatDecimalInput(limit), {
      shouldDirty: true,
      shouldValidate: true,
    })
  }

  if (!organisation.data) {
    return (
      <FormFallbackScreen
        title={t("emergencyLimit.title")}
        query={organisation}
      />
    )
  }
  const { currency } = organisation.data
  const limit = limitSchema.safeParse(limitText)

  return (
    <FormScreen
      title={t("emergencyLimit.title")}
      form={form}
      onSave={saveEdit}
      isSaving={updateOrganisation.isPending}
      successMessage={t("organisation.saved")}
    >
      <AppText color="secondary">{t("emergencyLimit.introduction")}</AppText>
      <FormDecimalField
        control={form.control}
        name="emergencyApprovalLimit"
        currency={currency}
        label={t("emergencyLimit.label")}
      />
      {limit.success && (
        <LimitEffect limit={limit.data} organisation={organisation.data} />
      )}
      <CallOutEstimate
        currency={currency}
        enteredLimit={limit.data ?? null}
        onSuggestionPress={handleSuggestionPress}
      />
    </FormScreen>
  )
}
