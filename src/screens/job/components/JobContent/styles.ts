import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0 },
  pinnedTabs: { paddingHorizontal: spacing.gutter },
})
