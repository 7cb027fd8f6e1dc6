import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  timeline: { marginTop: spacing.xs },
  // The toggle's touch target overlaps the card's padding.
  collapsed: { marginBottom: -spacing.md },
})
