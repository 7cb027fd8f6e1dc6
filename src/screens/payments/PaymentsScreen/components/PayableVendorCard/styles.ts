import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  card: { marginBottom: spacing.md },
  name: { flex: 1 },
})
