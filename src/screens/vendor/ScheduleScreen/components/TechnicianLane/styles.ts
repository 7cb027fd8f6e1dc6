import { StyleSheet } from "react-native"
import { colors, radius, sizes, spacing } from "styles/theme"

export const NAME_COLUMN_WIDTH = 108

export default StyleSheet.create({
  lane: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
  },
  person: { width: NAME_COLUMN_WIDTH, paddingRight: spacing.xs },
  warning: {
    position: "absolute",
    top: -spacing.xs - spacing.xxs,
    left: spacing.xl - spacing.xxs,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.warning,
  },
  track: {
    flex: 1,
    height: 28,
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colors.surfaceSecondary,
  },
  // The padding separates consecutive visits.
  blockFrame: { position: "absolute", minWidth: spacing.sm, padding: 1 },
  block: { flex: 1, borderWidth: 1, borderRadius: radius.control - 1 },
})
