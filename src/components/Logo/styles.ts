import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  logo: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  wordmark: { letterSpacing: -0.6, textTransform: "lowercase" },
})
