import { StyleSheet } from "react-native"
import { colors, radius, shadows, sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  titleRow: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.gutter,
    paddingRight: spacing.gutter,
    gap: spacing.xs,
  },
  locationButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.xs,
    marginLeft: spacing.md,
  },
  shrinkingText: { flexShrink: 1 },
  searchRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  searchPill: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
})
