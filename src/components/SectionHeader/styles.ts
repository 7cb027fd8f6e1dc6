import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
    paddingTop: spacing.sm,
    zIndex: 1,
  },
  wrapping: { flexWrap: "wrap", paddingBottom: spacing.sm },
  // The touch target overhangs, so a header is as tall with an action as without.
  action: { justifyContent: "flex-end", marginVertical: -spacing.md },
})
