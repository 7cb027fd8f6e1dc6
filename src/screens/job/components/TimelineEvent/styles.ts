import { StyleSheet } from "react-native"
import { colors, radius, spacing } from "styles/theme"

export default StyleSheet.create({
  event: { flexDirection: "row", gap: spacing.md },
  time: { width: 72, marginRight: -spacing.sm },
  rail: { alignItems: "center", gap: spacing.xs, paddingTop: spacing.xs },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.chipBorder,
  },
  newestDot: { backgroundColor: colors.textPrimary },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  text: { flex: 1 },
  spacedText: { paddingBottom: spacing.md },
})
