import { Switch } from "react-native"
import ListRow from "components/ListRow/ListRow"
import { colors } from "styles/theme"

export type SwitchRowProps = {
  title: string
  subtitle?: string
  value: boolean
  onChange: (value: boolean) => void
  isDisabled?: boolean
  hasDivider?: boolean
  accessibilityLabel?: string
}

export default function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  isDisabled = false,
  hasDivider,
  accessibilityLabel = title,
}: SwitchRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      isDisabled={isDisabled}
      hasDivider={hasDivider}
      action={
        <Switch
          aria-label={accessibilityLabel}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colors.surface}
          trackColor={{ false: colors.chipBorder, true: colors.accent }}
        />
      }
    />
  )
}
