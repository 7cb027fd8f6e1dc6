import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  // Aligns the icon, rather than its touch target, with the page gutter.
  button: { marginRight: -spacing.md },
})
