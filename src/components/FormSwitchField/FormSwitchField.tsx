import { useController, type FieldValues } from "react-hook-form"
import type { FormFieldProps } from "components/FormTextField/types"
import SwitchRow, { type SwitchRowProps } from "components/SwitchRow/SwitchRow"

type Props<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output
> &
  Omit<SwitchRowProps, "value" | "onChange">

export default function FormSwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: Props<Values, Output>) {
  const { field } = useController({ control, name })
  return (
    <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />
  )
}
