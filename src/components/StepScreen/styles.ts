import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm },
  disabled: { pointerEvents: "none" },
})
