import type { FieldValues } from "react-hook-form"
import FormTextField, {
  type FormTextFieldProps,
} from "components/FormTextField/FormTextField"
import { getCurrencySymbol } from "utils/numberFormat"

const MAX_TEXT_LENGTH = 20

type Props<Values extends FieldValues, Output> = FormTextFieldProps<
  Values,
  Output
> & {
  /** Shows the currency's symbol before the number. */
  currency?: string
}

/** The field's value is the raw text. `createDecimalSchema` parses it on submit. */
export default function FormDecimalField<Values extends FieldValues, Output>({
  currency,
  ...fieldProps
}: Props<Values, Output>) {
  return (
    <FormTextField
      inputMode="decimal"
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      prefix={currency && getCurrencySymbol(currency)}
      {...fieldProps}
    />
  )
}
