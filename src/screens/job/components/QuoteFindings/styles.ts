import { StyleSheet } from "react-native"
import { colors, radius, spacing } from "styles/theme"

export default StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.surfaceSecondary },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
  },
  title: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  titleText: { flexShrink: 1 },
  photoCount: {
    position: "absolute",
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radius.control,
    backgroundColor: colors.surfaceInverse,
  },
  photos: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
})
