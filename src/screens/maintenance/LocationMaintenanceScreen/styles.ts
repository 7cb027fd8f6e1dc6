import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  segments: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
})
