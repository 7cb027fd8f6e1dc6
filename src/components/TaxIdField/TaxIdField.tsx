import FormTextField from "components/FormTextField/FormTextField"
import type { FormFieldProps } from "components/FormTextField/types"
import type { FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"

export default function TaxIdField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>
) {
  const { t } = useTranslation("receivables")
  return (
    <FormTextField
      {...props}
      label={t("business.taxId")}
      hint={t("business.taxIdHint")}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  )
}
