import { StyleSheet } from "react-native"
import { colors, spacing } from "styles/theme"

export default StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: "hidden",
    backgroundColor: colors.surfaceInverse,
  },
  overlay: {
    position: "absolute",
    inset: 0,
    padding: spacing.gutter,
    pointerEvents: "none",
  },
  frame: { flex: 1, alignItems: "center", justifyContent: "center" },
})
