import { StyleSheet } from "react-native"
import { radius, spacing } from "styles/theme"

export default StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  // The padding keeps a wrapped label clear of the edges that the margins overlap.
  action: {
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    paddingVertical: spacing.md,
  },
})
