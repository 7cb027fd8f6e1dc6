import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  listHeader: { paddingBottom: spacing.md },
})
