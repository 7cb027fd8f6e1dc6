import { StyleSheet } from "react-native"
import { colors, radius, spacing } from "styles/theme"

export default StyleSheet.create({
  event: { flexDirection: "row", gap: spacing.md },
  rail: { alignItems: "center", gap: spacing.xs, paddingTop: spacing.xs },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.chipBorder,
  },
  newestDot: { backgroundColor: colors.accent },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  text: { flex: 1 },
  spacedText: { paddingBottom: spacing.md },
})
