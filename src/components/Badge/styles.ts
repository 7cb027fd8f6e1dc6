import { StyleSheet } from "react-native"
import { colors, radius, spacing } from "styles/theme"

export default StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
})
