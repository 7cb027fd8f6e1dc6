import { StyleSheet } from "react-native"
import { colors, radius, sizes, spacing } from "styles/theme"

export const THUMBNAIL_SIZE = 72

export default StyleSheet.create({
  removeButton: {
    position: "absolute",
    top: -spacing.sm,
    right: -spacing.sm,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: spacing.xxs,
  },
  removeMark: {
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceInverse,
  },
})
