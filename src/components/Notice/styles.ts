import { StyleSheet } from "react-native"
import { radius, spacing } from "styles/theme"

export default StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  action: { marginTop: -spacing.xs, marginBottom: -spacing.md },
})
