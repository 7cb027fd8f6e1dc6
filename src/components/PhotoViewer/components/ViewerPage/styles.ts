import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  page: { width: "100%", height: "100%", justifyContent: "center" },
  image: { position: "absolute", width: "100%", height: "100%" },
  message: { padding: spacing.xl },
})
