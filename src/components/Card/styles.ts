import { StyleSheet } from "react-native"
import { colors, radius, spacing } from "styles/theme"

export default StyleSheet.create({
  card: { gap: spacing.sm, padding: 14, borderRadius: radius.card },
  outlined: {
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
})
