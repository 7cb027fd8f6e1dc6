import { StyleSheet } from "react-native"
import { colors, radius, sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  touchTarget: {
    maxWidth: "100%",
    paddingVertical: (sizes.touchTarget - sizes.chip) / 2,
  },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSelected,
  },
  disabled: {
    borderColor: colors.surfaceSecondary,
    backgroundColor: colors.surfaceSecondary,
  },
})
