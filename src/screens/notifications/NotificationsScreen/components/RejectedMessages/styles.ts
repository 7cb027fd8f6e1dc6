import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  list: { paddingBottom: spacing.sm },
  text: { marginTop: spacing.sm },
})
