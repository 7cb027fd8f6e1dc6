import { StyleSheet } from "react-native"
import { colors, spacing } from "styles/theme"

export default StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: "hidden",
    backgroundColor: colors.surfaceInverse,
  },
  frame: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  notice: {
    position: "absolute",
    top: spacing.gutter,
    left: spacing.gutter,
    right: spacing.gutter,
  },
})
