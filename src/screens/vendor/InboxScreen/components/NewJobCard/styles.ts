import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  card: { marginBottom: spacing.sm },
  summary: { gap: spacing.xs, paddingBottom: spacing.xs },
})
