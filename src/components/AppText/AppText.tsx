import { Text, type TextProps } from "react-native"
import {
  fontScaleLimits,
  textColors,
  typography,
  type TextColor,
  type TextVariant,
} from "styles/theme"
import styles from "./styles"

// At twice their size, these variants would break a long word across lines.
const FONT_SCALE_LIMIT_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  amount: fontScaleLimits.compact,
  tabTitle: fontScaleLimits.compact,
  question: fontScaleLimits.moderate,
  header: fontScaleLimits.moderate,
}

type Props = TextProps & {
  variant?: TextVariant
  color?: TextColor
  align?: "left" | "center" | "right"
}

export default function AppText({
  variant = "body",
  color = "primary",
  align,
  style,
  ...textProps
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={
        FONT_SCALE_LIMIT_BY_VARIANT[variant] ?? fontScaleLimits.default
      }
      style={[
        styles.text,
        typography[variant],
        { color: textColors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  )
}
