import { StyleSheet } from "react-native"

export default StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, minWidth: 96 },
})
