import { StyleSheet } from "react-native"
import { colors, radius, spacing } from "styles/theme"

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  unreadDot: {
    position: "absolute",
    top: -spacing.xxs,
    right: -spacing.xxs,
    width: spacing.md,
    height: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.warning,
  },
})
