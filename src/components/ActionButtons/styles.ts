import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  inline: { flexDirection: "row", gap: spacing.md },
  stacked: { flexDirection: "column-reverse", gap: spacing.sm },
  narrowButton: { minWidth: 100, maxWidth: "48%" },
  wideButton: { flex: 1 },
})
