import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  form: { flex: 1 },
  fallback: { flex: 1, padding: spacing.gutter },
})
