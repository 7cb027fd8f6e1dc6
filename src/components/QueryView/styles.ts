import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  content: { gap: spacing.md },
  fullSize: { flexGrow: 1 },
})
