import { View, type ViewProps } from "react-native"
import { spacing } from "styles/theme"
import styles from "./styles"

type Props = ViewProps & {
  gap?: keyof typeof spacing
  /** Fills the parent's remaining space. */
  isFlexible?: boolean
}

export default function Column({
  gap,
  isFlexible = false,
  style,
  ...viewProps
}: Props) {
  return (
    <View
      style={[
        gap && { gap: spacing[gap] },
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  )
}
