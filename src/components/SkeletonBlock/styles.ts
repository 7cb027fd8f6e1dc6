import { StyleSheet } from "react-native"
import { colors, radius } from "styles/theme"

export default StyleSheet.create({
  block: {
    flexShrink: 1,
    borderRadius: radius.card,
    backgroundColor: colors.track,
  },
})
