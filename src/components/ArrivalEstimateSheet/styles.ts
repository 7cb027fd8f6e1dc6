import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  option: { flexGrow: 1, flexBasis: "30%", paddingHorizontal: spacing.xs },
})
