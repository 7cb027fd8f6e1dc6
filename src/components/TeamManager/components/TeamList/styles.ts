import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  filters: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  heading: { paddingTop: spacing.sm },
  notice: { paddingTop: spacing.lg },
})
