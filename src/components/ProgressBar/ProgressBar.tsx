import { View } from "react-native"
import { colors } from "styles/theme"
import styles from "./styles"

type Props = {
  /** From 0 to 1. */
  fraction: number
  color?: string
}

/** Decorative: the text beside the bar states the value. */
export default function ProgressBar({
  fraction,
  color = colors.surfaceInverse,
}: Props) {
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${fraction * 100}%`, backgroundColor: color },
        ]}
      />
    </View>
  )
}
