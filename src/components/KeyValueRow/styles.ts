import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  row: { flexDirection: "row", alignItems: "baseline", gap: spacing.lg },
  label: { maxWidth: "60%" },
  value: { flex: 1, minWidth: 0, textAlign: "right" },
})
