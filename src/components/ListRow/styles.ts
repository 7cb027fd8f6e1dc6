import { StyleSheet } from "react-native"
import { sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  content: {
    flex: 1,
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 13,
  },
  compact: { minHeight: 0, paddingVertical: spacing.xs },
  // Leaves room for an icon or a switch. A wider action wraps to the next line.
  wideContent: { minWidth: "75%" },
  text: { flex: 1 },
  stackedAccessories: { marginTop: spacing.xs },
})
