import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  overview: { gap: spacing.md, paddingBottom: spacing.xs },
})
