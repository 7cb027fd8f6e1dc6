import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  illustration: { alignSelf: "center" },
  text: { gap: spacing.sm, paddingHorizontal: spacing.xl },
})
