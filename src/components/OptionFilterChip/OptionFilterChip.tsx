import FilterChip from "components/FilterChip/FilterChip"
import PickerSheet, {
  type PickerOption,
} from "components/PickerSheet/PickerSheet"
import { useDisclosure } from "hooks/useDisclosure"
import { View } from "react-native"

const NO_FILTER = ""

type Props<Value extends string> = {
  title: string
  /** The label of the chip, and of the first option, for a null `value`. */
  unfilteredLabel: string
  options: readonly PickerOption<Value>[]
  value: Value | null
  onChange: (value: Value | null) => void
}

/** A filter chip with a sheet that picks one of `options`, or none. */
export default function OptionFilterChip<Value extends string>({
  title,
  unfilteredLabel,
  options,
  value,
  onChange,
}: Props<Value>) {
  const sheet = useDisclosure()
  const selectedOption = options.find((option) => option.value === value)

  return (
    <View>
      <FilterChip
        label={selectedOption?.label ?? unfilteredLabel}
        isSelected={selectedOption !== undefined}
        onPress={sheet.open}
      />
      <PickerSheet<Value | typeof NO_FILTER>
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        options={[{ value: NO_FILTER, label: unfilteredLabel }, ...options]}
        value={value ?? NO_FILTER}
        onSelect={(selectedValue) =>
          onChange(selectedValue === NO_FILTER ? null : selectedValue)
        }
      />
    </View>
  )
}
