import { StyleSheet } from "react-native"

export default StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
})
