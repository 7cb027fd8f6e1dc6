import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  // The touch target overlaps the gap below it.
  link: { alignSelf: "flex-start", marginBottom: -spacing.md },
})
