import { StyleSheet } from "react-native"
import { colors, spacing } from "styles/theme"

export default StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  body: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  lockedContent: { flex: 1, gap: 0, paddingHorizontal: 0, paddingBottom: 0 },
})
