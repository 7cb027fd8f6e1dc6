import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  filters: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  footer: { paddingTop: spacing.md },
  placeholder: { paddingBottom: spacing.md },
})
