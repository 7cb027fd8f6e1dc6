import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  toggle: { paddingLeft: spacing.sm, paddingRight: spacing.sm + spacing.xxs },
})
