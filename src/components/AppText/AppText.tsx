import { Text, type TextProps } from "react-native"
import {
  fontScaleLimits,
  textColors,
  typography,
  type TextColor,
  type TextVariant,
} from "styles/theme"
import styles from "./styles"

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
      maxFontSizeMultiplier={fontScaleLimits.default}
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
