import { StyleSheet } from "react-native"
import { colors, radius, spacing } from "styles/theme"

export default StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  disabled: { backgroundColor: colors.surfaceSecondary },
})
