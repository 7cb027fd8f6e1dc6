import { useController, type FieldValues } from "react-hook-form"
import ChipGroup, { type ChipGroupProps } from "components/ChipGroup/ChipGroup"
import type { FormFieldProps } from "components/FormTextField/types"

type Props<Values extends FieldValues, Output, Value> = FormFieldProps<
  Values,
  Output
> &
  Pick<ChipGroupProps<Value>, "label" | "options">

export default function FormChipField<
  Values extends FieldValues,
  Output,
  Value,
>({ control, name, ...groupProps }: Props<Values, Output, Value>) {
  const { field, fieldState } = useController({ control, name })
  return (
    <ChipGroup<Value>
      {...groupProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  )
}
