import { StyleSheet } from "react-native"
import { colors, radius, sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  tile: { borderRadius: radius.card, backgroundColor: colors.surfaceSecondary },
  round: {
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceSecondary,
  },
  primary: { borderRadius: radius.pill, backgroundColor: colors.accent },
  disabled: { backgroundColor: colors.track },
  badge: { position: "absolute", top: spacing.xs, right: 0 },
})
