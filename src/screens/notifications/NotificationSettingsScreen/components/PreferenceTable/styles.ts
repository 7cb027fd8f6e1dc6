import { StyleSheet } from "react-native"
import { sizes } from "styles/theme"

export default StyleSheet.create({
  cells: { minHeight: sizes.touchTarget },
  cell: { width: 64, alignItems: "center" },
})
