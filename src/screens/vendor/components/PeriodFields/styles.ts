import { StyleSheet } from "react-native"

export default StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 130 },
  fullWidthField: { flexBasis: "100%" },
})
