import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  buttons: { paddingTop: spacing.xs },
  button: { flexGrow: 1 },
})
