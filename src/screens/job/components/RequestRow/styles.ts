import { StyleSheet } from "react-native"
import { colors, radius, sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  thumbnail: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceSecondary,
  },
})
