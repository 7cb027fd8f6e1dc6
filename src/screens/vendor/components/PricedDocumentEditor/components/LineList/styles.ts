import { StyleSheet } from "react-native"

export default StyleSheet.create({
  rows: { gap: 0, paddingVertical: 0 },
  chip: { flexGrow: 1 },
})
