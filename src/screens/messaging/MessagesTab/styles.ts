import { StyleSheet } from "react-native"

export default StyleSheet.create({
  tab: { flex: 1 },
})
