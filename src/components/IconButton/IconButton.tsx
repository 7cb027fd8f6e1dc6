import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native"
import Badge from "components/Badge/Badge"
import Icon, { type IconComponent } from "components/Icon/Icon"
import Touchable from "components/Touchable/Touchable"
import { useSinglePress } from "hooks/useSinglePress"
import { sizes, textColors, type TextColor } from "styles/theme"
import styles from "./styles"

type Props = {
  icon: IconComponent
  label: string
  onPress: () => unknown
  variant?: "plain" | "tile" | "round" | "primary"
  color?: TextColor
  size?: number
  badgeCount?: number
  isLoading?: boolean
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color = variant === "primary" ? "inverse" : "primary",
  size = variant === "plain" ? sizes.iconLarge : sizes.icon,
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
  style,
}: Props) {
  const { handlePress, isPending } = useSinglePress(onPress)
  const isBusy = isLoading || isPending
  const iconColor = isDisabled ? "secondary" : color

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        variant !== "plain" && [styles[variant], isDisabled && styles.disabled],
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={textColors[iconColor]} />
      ) : (
        <Icon icon={icon} size={size} color={iconColor} />
      )}
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  )
}
