import type { ViewStyle } from "react-native"
import Chip from "components/Chip/Chip"
import ChipRow from "components/ChipRow/ChipRow"
import Column from "components/Column/Column"
import FieldMessage from "components/FieldMessage/FieldMessage"
import type { IconComponent } from "components/Icon/Icon"

/** The width of a grid row, excluding the gaps between its chips. */
const GRID_WIDTH_PERCENT = 88

export type ChipOption<Value> = {
  value: Value
  label: string
  icon?: IconComponent
  isDisabled?: boolean
}

export type ChipGroupProps<Value> = {
  /** The group's accessibility label. It is not rendered. */
  label: string
  options: readonly ChipOption<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
  error?: string
  /** Stretches the chips into a grid with at most this many columns. */
  columnCount?: number
}

export default function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  error,
  columnCount,
}: ChipGroupProps<Value>) {
  const chipStyle: ViewStyle | undefined = columnCount
    ? { flexGrow: 1, minWidth: `${GRID_WIDTH_PERCENT / columnCount}%` }
    : undefined

  return (
    <Column>
      <ChipRow role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            isDisabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={chipStyle}
          />
        ))}
      </ChipRow>
      <FieldMessage label={label} error={error} />
    </Column>
  )
}
