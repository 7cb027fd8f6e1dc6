import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native"
import AppText from "components/AppText/AppText"
import Icon, { type IconComponent } from "components/Icon/Icon"
import Row from "components/Row/Row"
import Touchable from "components/Touchable/Touchable"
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
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const handlePress = useSinglePress(onPress)
  const color = isDisabled ? "secondary" : LABEL_COLORS[variant]

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Row style={[styles.content, isLoading && styles.hidden]}>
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
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={textColors[color]}
          style={styles.spinner}
        />
      )}
    </Touchable>
  )
}
