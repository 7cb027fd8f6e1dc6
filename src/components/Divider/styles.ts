import { StyleSheet } from "react-native"
import { colors } from "styles/theme"

export default StyleSheet.create({
  divider: {
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.divider,
  },
})
