import { useController, type FieldValues } from "react-hook-form"
import TextField, { type TextFieldProps } from "components/TextField/TextField"
import type { FormFieldProps } from "./types"

export type FormTextFieldProps<
  Values extends FieldValues,
  Output,
> = FormFieldProps<Values, Output> &
  Omit<TextFieldProps, "value" | "onChangeText" | "onBlur" | "error" | "ref">

export default function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name })
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ""}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  )
}
