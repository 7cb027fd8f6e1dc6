import FormTextField, {
  type FormTextFieldProps,
} from "components/FormTextField/FormTextField"
import type { FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { MIN_PASSWORD_LENGTH } from "utils/passwordSchema"

type Props<Values extends FieldValues, Output> = FormTextFieldProps<
  Values,
  Output
> & {
  /** Shows the password requirements, and enables password suggestions. */
  isNew?: boolean
}

export default function FormPasswordField<Values extends FieldValues, Output>({
  isNew = false,
  ...fieldProps
}: Props<Values, Output>) {
  const { t } = useTranslation("auth")
  return (
    <FormTextField
      isPassword
      autoComplete={isNew ? "new-password" : "current-password"}
      hint={
        isNew
          ? t("fields.passwordHint", { min: MIN_PASSWORD_LENGTH })
          : undefined
      }
      returnKeyType="done"
      {...fieldProps}
    />
  )
}
