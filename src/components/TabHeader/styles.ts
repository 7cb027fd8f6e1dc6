import { StyleSheet } from "react-native"
import { sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  titleRow: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.gutter,
    paddingRight: 6,
  },
  title: { flex: 1 },
  controls: {
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.xxs,
  },
})
