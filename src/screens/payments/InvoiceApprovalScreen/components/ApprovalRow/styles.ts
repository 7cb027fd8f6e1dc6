import { StyleSheet } from "react-native"
import { sizes } from "styles/theme"

export default StyleSheet.create({
  checkbox: {
    width: sizes.touchTarget,
    alignSelf: "stretch",
    justifyContent: "center",
  },
  row: { flexDirection: "row" },
})
