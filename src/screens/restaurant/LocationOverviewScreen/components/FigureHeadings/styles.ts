import { StyleSheet } from "react-native"
import { colors, spacing } from "styles/theme"

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  heading: { flex: 1 },
})
