import { StyleSheet } from "react-native"

export default StyleSheet.create({
  card: { paddingVertical: 0 },
})
