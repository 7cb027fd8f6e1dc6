import { StyleSheet } from "react-native"
import { radius } from "styles/theme"

export default StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
  },
})
