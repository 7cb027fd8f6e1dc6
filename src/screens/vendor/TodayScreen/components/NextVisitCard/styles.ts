import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  summary: { gap: spacing.xxs },
  title: { paddingTop: spacing.xs },
  contactButton: { flexGrow: 1, minWidth: "45%" },
})
