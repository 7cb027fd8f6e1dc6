import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  status: { flexShrink: 1, paddingVertical: spacing.xs },
})
