import { StyleSheet } from "react-native"
import { colors, radius, sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xxs,
  },
  disabled: { opacity: 0.3 },
  day: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  today: { borderWidth: 1, borderColor: colors.controlBorder },
  inRange: { backgroundColor: colors.track },
  endpoint: { backgroundColor: colors.surfaceInverse },
})
