import { StyleSheet } from "react-native"

export default StyleSheet.create({
  // The buttons in the last row include their own padding.
  card: { paddingBottom: 0 },
})
