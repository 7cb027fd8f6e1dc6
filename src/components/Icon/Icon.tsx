import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"
import { sizes, textColors, type TextColor } from "styles/theme"

export type IconComponent = LucideIcon

type Props = {
  icon: IconComponent
  size?: number
  color?: TextColor
  fill?: string
}

/** Decorative: the control that contains the icon supplies the label. */
export default function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = "primary",
  fill = "none",
}: Props) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={textColors[color]} fill={fill} />
    </View>
  )
}
