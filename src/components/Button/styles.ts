import { StyleSheet } from "react-native"
import { colors, radius, sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  button: {
    minHeight: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: {
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  tertiary: { backgroundColor: colors.surfaceSecondary },
  destructive: {
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  disabled: { borderColor: colors.track, backgroundColor: colors.track },
  content: { maxWidth: "100%" },
  // The label stays in the layout, so the button does not resize while loading.
  hidden: { opacity: 0 },
  spinner: { position: "absolute" },
})
