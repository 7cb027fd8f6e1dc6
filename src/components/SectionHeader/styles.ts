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
  // The negative margin keeps the touch target from increasing the header's height.
  action: { justifyContent: "flex-end", marginVertical: -spacing.md },
})
