import { View, type StyleProp, type ViewStyle } from "react-native"
import styles from "./styles"

type Props = { style?: StyleProp<ViewStyle> }

export default function Divider({ style }: Props) {
  return <View style={[styles.divider, style]} />
}
