import { StyleSheet } from "react-native"
import { colors, radius } from "styles/theme"

export default StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  image: { position: "absolute", width: "100%", height: "100%" },
})
