import { StyleSheet } from "react-native"
import { radius } from "styles/theme"

export default StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
  },
  person: { borderRadius: radius.pill },
})
