import { StyleSheet } from "react-native"
import { radius } from "styles/theme"

export default StyleSheet.create({
  tag: {
    minHeight: 22,
    justifyContent: "center",
    paddingHorizontal: 9,
    borderRadius: radius.pill,
  },
})
