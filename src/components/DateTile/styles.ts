import { StyleSheet } from "react-native"
import { fonts } from "styles/theme"

export default StyleSheet.create({
  heading: { textTransform: "uppercase" },
  day: { fontFamily: fonts.bold, lineHeight: 19 },
})
