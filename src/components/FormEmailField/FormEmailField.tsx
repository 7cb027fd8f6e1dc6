import FormTextField, {
  type FormTextFieldProps,
} from "components/FormTextField/FormTextField"
import type { FieldValues } from "react-hook-form"

/** Carries the hints by which a password manager finds the account's name. */
export default function FormEmailField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>
) {
  return (
    <FormTextField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  )
}
