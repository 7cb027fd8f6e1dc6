import { StyleSheet } from "react-native"

export default StyleSheet.create({
  // The buttons' touch targets already separate wrapped lines.
  actions: { rowGap: 0 },
})
