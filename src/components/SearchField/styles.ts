import { StyleSheet } from "react-native"
import { colors, fonts, radius, sizes, spacing, typography } from "styles/theme"

export default StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    includeFontPadding: false,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
})
