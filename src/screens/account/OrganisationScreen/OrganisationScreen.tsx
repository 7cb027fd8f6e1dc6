import { zodResolver } from "@hookform/resolvers/zod"
import ApprovalLimitField from "components/ApprovalLimitField/ApprovalLimitField"
import { approvalLimitSchema } from "components/ApprovalLimitField/schema"
import FormFallbackScreen from "components/FormFallbackScreen/FormFallbackScreen"
import FormScreen from "components/FormScreen/FormScreen"
import FormTextField from "components/FormTextField/FormTextField"
import { taxIdSchema } from "components/TaxIdField/schema"
import TaxIdField from "components/TaxIdField/TaxIdField"
import { useEdit } from "hooks/useEdit"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"
import { useApiQuery } from "services/api/useApiQuery"
import { useApiWrite } from "services/api/useApiWrite"
import { formatDecimalInput } from "utils/decimalInput"
import { createTextSchema } from "utils/validation"
import { z } from "zod/v3"

const schema = z.object({
  name: createTextSchema({ max: 120 }),
  taxId: taxIdSchema,
  approvalLimit: approvalLimitSchema,
})

function getValues(organisation?: Schemas["Organisation"]) {
  return {
    name: organisation?.name ?? "",
    taxId: organisation?.taxId ?? "",
    approvalLimit: formatDecimalInput(organisation?.approvalLimit),
  }
}

export default function OrganisationScreen() {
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

  if (!organisation.data) {
    return (
      <FormFallbackScreen
        title={t("organisation.title")}
        query={organisation}
      />
    )
  }
  return (
    <FormScreen
      title={t("organisation.title")}
      form={form}
      onSave={saveEdit}
      isSaving={updateOrganisation.isPending}
      successMessage={t("organisation.saved")}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t("organisation.name")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TaxIdField control={form.control} name="taxId" />
      <ApprovalLimitField
        control={form.control}
        name="approvalLimit"
        currency={organisation.data.currency}
      />
    </FormScreen>
  )
}
