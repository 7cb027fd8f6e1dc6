import { StyleSheet } from "react-native"
import { colors, radius, spacing } from "styles/theme"

export default StyleSheet.create({
  bar: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    marginTop: spacing.sm,
  },
  pill: { borderRadius: radius.pill, backgroundColor: colors.surfaceInverse },
})
