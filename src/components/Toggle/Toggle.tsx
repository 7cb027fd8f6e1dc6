import { Switch } from "react-native"
import { colors } from "styles/theme"
import styles from "./styles"

type Props = {
  accessibilityLabel: string
  value: boolean
  onChange: (value: boolean) => void
  isDisabled?: boolean
}

export default function Toggle({
  accessibilityLabel,
  value,
  onChange,
  isDisabled,
}: Props) {
  return (
    <Switch
      // Unlike View, the native Switch ignores `aria-label`.
      accessibilityLabel={accessibilityLabel}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      thumbColor={colors.surface}
      trackColor={{ false: colors.chipBorder, true: colors.success }}
      style={styles.toggle}
    />
  )
}
