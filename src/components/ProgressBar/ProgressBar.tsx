import { View } from "react-native"
import styles from "./styles"

type Props = {
  /** From 0 to 1. */
  fraction: number
}

/** Decorative: the text beside the bar states the value. */
export default function ProgressBar({ fraction }: Props) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  )
}
