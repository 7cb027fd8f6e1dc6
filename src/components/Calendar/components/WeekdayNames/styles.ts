import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  row: { flexDirection: "row", paddingVertical: spacing.xs },
  name: { flex: 1, textTransform: "uppercase" },
})
