import { StyleSheet } from "react-native"
import { colors, radius, shadows, sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  host: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: sizes.button + spacing.xl,
    pointerEvents: "box-none",
  },
  aboveStackedButtons: { marginBottom: sizes.button + spacing.sm },
  nonInteractive: { pointerEvents: "none" },
  toast: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
})
