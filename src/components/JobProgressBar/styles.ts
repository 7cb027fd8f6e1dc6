import { StyleSheet } from "react-native"
import { colors, radius, spacing } from "styles/theme"

export default StyleSheet.create({
  bar: { flexDirection: "row", gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radius.pill },
  reached: { backgroundColor: colors.textPrimary },
  remaining: { backgroundColor: colors.divider },
  inverseReached: { backgroundColor: colors.textInverse },
  inverseRemaining: { backgroundColor: colors.textInverse, opacity: 0.25 },
})
