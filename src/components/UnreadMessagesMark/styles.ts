import { StyleSheet } from "react-native"

export default StyleSheet.create({
  mark: { position: "absolute", top: -5, right: -5 },
})
