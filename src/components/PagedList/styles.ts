import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  emptyContent: { flexGrow: 1 },
  gap: { height: spacing.md },
})
