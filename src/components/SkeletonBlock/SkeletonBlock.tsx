import { View, type DimensionValue } from "react-native"
import styles from "./styles"

type Props = { width?: DimensionValue; height?: number }

export default function SkeletonBlock({ width = "100%", height = 12 }: Props) {
  return <View style={[styles.block, { width, height }]} />
}
