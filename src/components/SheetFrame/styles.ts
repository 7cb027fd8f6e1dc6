import { StyleSheet } from "react-native"
import { colors, spacing } from "styles/theme"

export default StyleSheet.create({
  background: { backgroundColor: colors.surface },
  tallContent: { flex: 1 },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: 14,
    paddingBottom: spacing.xs,
  },
  titleRow: { flexDirection: "row", marginRight: -10 },
  titles: {
    flex: 1,
    gap: spacing.xxs,
    paddingTop: 10,
    paddingBottom: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
  emptyFooter: { paddingTop: 0 },
})
