import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  headerButton: { alignSelf: "center", paddingHorizontal: spacing.md },
})
