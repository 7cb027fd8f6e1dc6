import FormTextField, {
  type FormTextFieldProps,
} from "components/FormTextField/FormTextField"
import type { FieldValues } from "react-hook-form"
import { createTextSchema } from "utils/validation"

export const codeSchema = createTextSchema({ max: 40 })

export default function CodeField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>
) {
  return (
    <FormTextField
      placeholder="XXXXX-XXXXX"
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      {...props}
    />
  )
}
