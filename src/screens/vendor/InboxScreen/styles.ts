import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  notice: { paddingBottom: spacing.md },
  heading: { paddingTop: spacing.sm },
})
