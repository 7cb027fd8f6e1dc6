import { StyleSheet } from "react-native"

export default StyleSheet.create({
  camera: { flex: 1 },
})
