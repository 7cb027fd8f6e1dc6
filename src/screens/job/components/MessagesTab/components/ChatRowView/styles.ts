import { StyleSheet } from "react-native"
import { colors, radius, spacing } from "styles/theme"

export default StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  day: { paddingVertical: spacing.sm },
  event: {
    alignSelf: "center",
    maxWidth: "90%",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceSecondary,
  },
  latestEvent: { backgroundColor: colors.track },
})
