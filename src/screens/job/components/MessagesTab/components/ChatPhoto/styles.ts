import { StyleSheet } from "react-native"
import { colors, radius } from "styles/theme"

const PHOTO_SIZE = { width: 220, height: 170 }

export default StyleSheet.create({
  frame: {
    ...PHOTO_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.track,
  },
  image: { ...PHOTO_SIZE, position: "absolute" },
})
