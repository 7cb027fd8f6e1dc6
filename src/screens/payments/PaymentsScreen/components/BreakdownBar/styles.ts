import { StyleSheet } from "react-native"
import { sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  row: { minHeight: sizes.touchTarget, gap: 6, paddingVertical: spacing.sm },
  name: { flex: 1 },
})
