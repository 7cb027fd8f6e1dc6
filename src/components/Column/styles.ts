import { StyleSheet } from "react-native"

export default StyleSheet.create({
  flexible: { flex: 1 },
})
