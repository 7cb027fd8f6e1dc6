import { StyleSheet } from "react-native"
import { colors, spacing } from "styles/theme"

export default StyleSheet.create({
  divider: { marginBottom: spacing.sm, backgroundColor: colors.chipBorder },
  taxLabel: { flexGrow: 1, flexBasis: 140 },
  total: { marginTop: spacing.xs },
})
