import { View, type FlexStyle, type ViewProps } from "react-native"
import { spacing } from "styles/theme"
import styles from "./styles"

type Props = ViewProps & {
  gap?: keyof typeof spacing
  align?: FlexStyle["alignItems"]
  justify?: FlexStyle["justifyContent"]
  isWrapping?: boolean
}

export default function Row({
  gap = "sm",
  align = "center",
  justify,
  isWrapping = false,
  style,
  ...viewProps
}: Props) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        isWrapping && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  )
}
