import { useController, type FieldValues } from "react-hook-form"
import { View } from "react-native"
import type { FormFieldProps } from "components/FormTextField/types"
import PickerSheet, {
  type PickerOption,
} from "components/PickerSheet/PickerSheet"
import type { QueryState } from "components/QueryFallback/QueryFallback"
import SelectField, {
  type SelectFieldProps,
} from "components/SelectField/SelectField"
import { useDisclosure } from "hooks/useDisclosure"

type Props<Values extends FieldValues, Output, Value> = FormFieldProps<
  Values,
  Output
> &
  Omit<SelectFieldProps, "valueLabel" | "onPress" | "error"> & {
    options: readonly PickerOption<Value>[]
    query?: QueryState<unknown>
    /** Runs after the form's value has changed. */
    onSelect?: (value: Value) => void
  }

export default function FormPickerField<
  Values extends FieldValues,
  Output,
  Value,
>({
  control,
  name,
  options,
  query,
  onSelect,
  style,
  ...fieldProps
}: Props<Values, Output, Value>) {
  const { field, fieldState } = useController({ control, name })
  const sheet = useDisclosure()
  const selectedOption = options.find(({ value }) => value === field.value)

  function handleSelect(value: Value) {
    field.onChange(value)
    onSelect?.(value)
  }

  return (
    <View style={style}>
      <SelectField
        {...fieldProps}
        valueLabel={selectedOption?.label}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <PickerSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        options={options}
        query={query}
        value={selectedOption?.value}
        onSelect={handleSelect}
      />
    </View>
  )
}
