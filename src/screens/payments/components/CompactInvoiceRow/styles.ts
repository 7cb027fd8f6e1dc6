import { StyleSheet } from "react-native"
import { sizes } from "styles/theme"

export default StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: 7 },
})
