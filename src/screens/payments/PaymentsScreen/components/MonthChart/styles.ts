import { StyleSheet } from "react-native"
import { colors, radius, sizes, spacing } from "styles/theme"

export const MAX_BAR_HEIGHT = 96

export default StyleSheet.create({
  chart: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  // Aligns the outer bars, not their touch targets, with the gutter.
  columns: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter - spacing.xxs - spacing.xs,
  },
  column: {
    flexGrow: 1,
    minWidth: sizes.touchTarget + spacing.sm,
    maxWidth: 96,
    justifyContent: "flex-end",
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  bar: {
    minHeight: spacing.xxs,
    marginHorizontal: spacing.xs,
    borderRadius: radius.control - spacing.xxs,
    backgroundColor: colors.divider,
  },
  latestBar: { backgroundColor: colors.textPrimary },
})
