import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  toggle: { paddingRight: spacing.sm + spacing.xxs },
})
