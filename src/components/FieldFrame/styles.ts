import { StyleSheet } from "react-native"
import { colors, radius, sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  frame: {
    minHeight: sizes.field,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.accent },
  disabled: { backgroundColor: colors.surfaceSecondary },
  content: { flex: 1, paddingVertical: spacing.sm },
  trailing: {
    minWidth: sizes.touchTarget,
    alignItems: "center",
    marginRight: -spacing.md,
  },
})
