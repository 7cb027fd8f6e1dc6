import { StyleSheet } from "react-native"

export default StyleSheet.create({
  option: { flexGrow: 1, minWidth: "30%" },
})
