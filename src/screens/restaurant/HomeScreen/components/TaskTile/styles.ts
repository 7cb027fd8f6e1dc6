import { StyleSheet } from "react-native"
import { sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 0, gap: 0 },
  compactTile: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  compactCount: { minWidth: spacing.lg },
  compactText: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
})
