import { type FieldValues, useController } from "react-hook-form"
import type { FormFieldProps } from "components/FormTextField/types"
import ListRow from "components/ListRow/ListRow"
import Toggle from "components/Toggle/Toggle"

type Props<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output
> & { title: string; subtitle?: string }

export default function FormSwitchField<Values extends FieldValues, Output>({
  control,
  name,
  title,
  subtitle,
}: Props<Values, Output>) {
  const { field } = useController({ control, name })
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      action={
        <Toggle
          accessibilityLabel={title}
          value={field.value}
          onChange={field.onChange}
        />
      }
    />
  )
}
