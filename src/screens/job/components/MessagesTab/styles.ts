import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  tab: { flex: 1, paddingTop: spacing.sm },
})
