import type { StyleProp, ViewStyle } from "react-native"
import AppText from "components/AppText/AppText"
import Icon, { type IconComponent } from "components/Icon/Icon"
import Touchable from "components/Touchable/Touchable"
import { sizes, type TextColor } from "styles/theme"
import styles from "./styles"

export type TextButtonProps = {
  label: string
  onPress: () => void
  icon?: IconComponent
  trailingIcon?: IconComponent
  color?: TextColor
  isCentered?: boolean
  isDisabled?: boolean
  isExpanded?: boolean
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

export default function TextButton({
  label,
  onPress,
  icon,
  trailingIcon,
  color = "accent",
  isCentered = false,
  isDisabled = false,
  isExpanded,
  accessibilityLabel = label,
  style,
}: TextButtonProps) {
  const contentColor = isDisabled ? "secondary" : color
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isCentered && styles.centered, style]}
    >
      {icon && <Icon icon={icon} size={sizes.iconSmall} color={contentColor} />}
      <AppText variant="label" color={contentColor}>
        {label}
      </AppText>
      {trailingIcon && (
        <Icon icon={trailingIcon} size={sizes.iconSmall} color={contentColor} />
      )}
    </Touchable>
  )
}
