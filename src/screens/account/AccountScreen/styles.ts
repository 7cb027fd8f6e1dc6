import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  about: { alignItems: "center", paddingTop: spacing.lg },
})
