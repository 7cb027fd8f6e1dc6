import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native"
import AppText from "components/AppText/AppText"
import Icon, { type IconComponent } from "components/Icon/Icon"
import Row from "components/Row/Row"
import Touchable from "components/Touchable/Touchable"
import { usePressDelay } from "hooks/usePressDelay"
import { useSinglePress } from "hooks/useSinglePress"
import { fontScaleLimits, textColors } from "styles/theme"
import styles from "./styles"

const LABEL_COLORS = {
  primary: "inverse",
  secondary: "primary",
  tertiary: "primary",
  destructive: "accent",
} as const

export type ButtonProps = {
  label: string
  onPress: () => unknown
  variant?: keyof typeof LABEL_COLORS
  icon?: IconComponent
  isCompact?: boolean
  isLoading?: boolean
  isDisabled?: boolean
  /** Disables the button for a second after it appears, moves or changes `actionKey`. */
  isIrreversible?: boolean
  /** Identifies the action and its amount. Defaults to `label`. */
  actionKey?: string
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

export default function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  isIrreversible = false,
  actionKey = label,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { isDelayed, recordPress } = usePressDelay(
    isIrreversible ? actionKey : undefined
  )
  const { handlePress, isPending } = useSinglePress(() => {
    recordPress()
    return onPress()
  })
  const isBusy = isLoading || isPending
  const isDimmed = isDisabled || (isDelayed && !isBusy)
  const isEnabled = !isBusy && !isDimmed
  const color = isDimmed ? "secondary" : LABEL_COLORS[variant]

  return (
    <Touchable
      aria-label={accessibilityLabel}
      testID={isDelayed ? "delayed-button" : undefined}
      aria-busy={isBusy}
      disabled={!isEnabled}
      // `disabled` does not cancel a touch that has already started.
      onPress={isEnabled ? handlePress : undefined}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDimmed && styles.disabled,
        style,
      ]}
    >
      <Row style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon icon={icon} size={18} color={color} />}
        <AppText
          variant={isCompact ? "bodyStrong" : "rowTitle"}
          color={color}
          align="center"
          maxFontSizeMultiplier={fontScaleLimits.moderate}
        >
          {label}
        </AppText>
      </Row>
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={textColors[color]}
          style={styles.spinner}
        />
      )}
    </Touchable>
  )
}
