import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  row: { marginTop: spacing.xs },
  button: { flexGrow: 1, maxWidth: "100%" },
})
