import { StyleSheet } from "react-native"

export default StyleSheet.create({
  cell: { width: 64, alignItems: "center" },
})
