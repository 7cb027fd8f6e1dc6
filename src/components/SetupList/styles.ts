import { StyleSheet } from "react-native"
import { sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  heading: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  // Aligns the icon with the chevrons of the rows.
  dismissButton: { marginRight: (sizes.iconSmall - sizes.touchTarget) / 2 },
})
