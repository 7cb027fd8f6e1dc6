import { StyleSheet } from "react-native"
import { colors, radius, spacing } from "styles/theme"

export default StyleSheet.create({
  message: { alignItems: "flex-start", gap: spacing.xxs },
  ownMessage: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "80%",
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.card,
  },
  ownBubble: {
    borderBottomRightRadius: spacing.xxs,
    backgroundColor: colors.surfaceInverse,
  },
  otherBubble: {
    borderBottomLeftRadius: spacing.xxs,
    backgroundColor: colors.surfaceSecondary,
  },
})
