import { StyleSheet } from "react-native"
import { colors, shadows, spacing } from "styles/theme"

export default StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.pinned,
  },
})
