import { StyleSheet } from "react-native"

export default StyleSheet.create({
  monthButton: { flex: 1 },
  grid: { paddingLeft: 0, paddingRight: 0 },
})
