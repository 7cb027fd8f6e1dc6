import { StyleSheet } from "react-native"
import { colors, fonts, shadows, sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    boxShadow: shadows.pinned,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 52,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingTop: 10,
  },
  icon: { width: sizes.touchTarget, alignItems: "center" },
  badge: { position: "absolute", top: -6, right: 0 },
  focusedLabel: { fontFamily: fonts.semiBold },
})
