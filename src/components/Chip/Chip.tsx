import { View, type StyleProp, type ViewStyle } from "react-native"
import AppText from "components/AppText/AppText"
import Icon, { type IconComponent } from "components/Icon/Icon"
import Touchable from "components/Touchable/Touchable"
import { fontScaleLimits, sizes } from "styles/theme"
import styles from "./styles"

export type ChipProps = {
  label: string
  onPress: () => void
  icon?: IconComponent
  trailingIcon?: IconComponent
  role?: "button" | "radio" | "checkbox"
  isSelected?: boolean
  isDisabled?: boolean
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

export default function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  role = "button",
  isSelected = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.touchTarget, style]}
    >
      <View
        style={[
          styles.chip,
          isSelected && styles.selected,
          isDisabled && styles.disabled,
        ]}
      >
        {icon && (
          <Icon
            icon={icon}
            size={sizes.iconSmall}
            color={isDisabled ? "secondary" : "primary"}
          />
        )}
        <AppText
          variant={isSelected ? "label" : "labelMedium"}
          color={isDisabled ? "secondary" : "primary"}
          numberOfLines={2}
          maxFontSizeMultiplier={fontScaleLimits.moderate}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} size={14} />}
      </View>
    </Touchable>
  )
}
