import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  amount: {
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
})
