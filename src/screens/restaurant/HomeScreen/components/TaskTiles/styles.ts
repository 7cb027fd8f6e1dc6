import { StyleSheet } from "react-native"

export default StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: "40%", gap: 0 },
  wideTile: { flexBasis: "100%" },
})
