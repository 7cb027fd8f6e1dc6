import { StyleSheet } from "react-native"
import { colors, sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.xxs,
    paddingRight: 6,
  },
  withoutTrailing: { paddingRight: spacing.gutter },
  progressTrack: { backgroundColor: colors.fieldBorder },
  progressFill: { height: 3, backgroundColor: colors.textPrimary },
})
