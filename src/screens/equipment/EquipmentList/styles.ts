import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  placeholder: { paddingBottom: spacing.md },
})
