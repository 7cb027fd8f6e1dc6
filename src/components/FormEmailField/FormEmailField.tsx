import FormTextField, {
  type FormTextFieldProps,
} from "components/FormTextField/FormTextField"
import type { FieldValues } from "react-hook-form"

/** Sets the autofill hints that identify the username to a password manager. */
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
