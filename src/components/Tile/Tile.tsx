import type { ReactNode } from "react"
import { View } from "react-native"
import { sizes, tones, type Tone } from "styles/theme"
import styles from "./styles"

type Props = { tone?: Tone; size?: number; children: ReactNode }

/** The tinted square behind `IconTile` and `DateTile`. */
export default function Tile({
  tone = "neutral",
  size = sizes.iconTile,
  children,
}: Props) {
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: tones[tone].background },
      ]}
    >
      {children}
    </View>
  )
}
