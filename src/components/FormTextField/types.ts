import type { Control, FieldPath, FieldValues } from "react-hook-form"

/** Binds a field to react-hook-form. `Output` is the schema's parsed type. */
export type FormFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
}
