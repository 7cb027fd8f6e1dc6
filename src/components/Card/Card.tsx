import type { ReactNode } from "react"
import { View, type StyleProp, type ViewStyle } from "react-native"
import Touchable from "components/Touchable/Touchable"
import { tones, type Tone } from "styles/theme"
import styles from "./styles"

type Props = {
  /** Replaces the border with the tone's background color. */
  tone?: Tone
  onPress?: () => void
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

export default function Card({
  tone,
  onPress,
  accessibilityLabel,
  style,
  children,
}: Props) {
  const cardStyle = [
    styles.card,
    tone ? { backgroundColor: tones[tone].background } : styles.outlined,
    style,
  ]
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  )
}
