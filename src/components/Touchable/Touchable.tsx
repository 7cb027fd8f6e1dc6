import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native"
import styles from "./styles"

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> }

/** A `Pressable` with the app's pressed state and the button role by default. */
export default function Touchable({ style, ...pressableProps }: Props) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  )
}
