import { StyleSheet } from "react-native"
import { sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs + spacing.xxs,
  },
  centered: { justifyContent: "center" },
})
