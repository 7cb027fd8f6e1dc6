import CalendarIcon from "lucide-react-native/icons/calendar"
import { useController, type FieldValues } from "react-hook-form"
import { View } from "react-native"
import DateSheet from "components/DateSheet/DateSheet"
import type { FormFieldProps } from "components/FormTextField/types"
import SelectField, {
  type SelectFieldProps,
} from "components/SelectField/SelectField"
import { useDisclosure } from "hooks/useDisclosure"
import { formatDate } from "utils/dateFormat"

type Props<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output
> &
  Omit<SelectFieldProps, "valueLabel" | "onPress" | "error"> & {
    minDate?: string
    maxDate?: string
    isClearable?: boolean
  }

/** The value of the field `name` is `YYYY-MM-DD`, or "" for no date. */
export default function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  minDate,
  maxDate,
  isClearable = false,
  style,
  ...fieldProps
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name })
  const sheet = useDisclosure()
  const date: string | null = field.value || null

  return (
    <View style={style}>
      <SelectField
        {...fieldProps}
        icon={CalendarIcon}
        valueLabel={date ? formatDate(date) : undefined}
        error={fieldState.error?.message}
        onPress={sheet.open}
      />
      <DateSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={fieldProps.label}
        value={date}
        onSelect={field.onChange}
        onClear={isClearable ? () => field.onChange("") : undefined}
        minDate={minDate}
        maxDate={maxDate}
      />
    </View>
  )
}
