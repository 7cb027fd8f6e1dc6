import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
})
