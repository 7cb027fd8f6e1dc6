import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
})
