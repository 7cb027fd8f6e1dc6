import { StyleSheet } from "react-native"
import { colors, radius } from "styles/theme"

export default StyleSheet.create({
  track: {
    overflow: "hidden",
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  fill: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceInverse,
  },
})
