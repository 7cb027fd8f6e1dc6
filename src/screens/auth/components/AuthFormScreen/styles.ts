import { StyleSheet } from "react-native"

export default StyleSheet.create({
  illustration: { alignItems: "center" },
})
