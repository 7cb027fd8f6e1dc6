import { StyleSheet } from "react-native"

export default StyleSheet.create({
  // The buttons in the last row bring their own touch padding.
  card: { paddingBottom: 0 },
})
