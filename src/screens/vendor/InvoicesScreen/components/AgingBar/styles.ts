import { StyleSheet } from "react-native"
import { colors, radius, spacing } from "styles/theme"

const BAR_HEIGHT = 10
const DOT_SIZE = 8

export default StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.sm },
  segment: {
    height: BAR_HEIGHT,
    flexBasis: BAR_HEIGHT,
    borderRadius: radius.pill,
  },
  legendItem: { flexGrow: 1 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
  notDue: { backgroundColor: colors.surfaceInverse },
  recentlyOverdue: { backgroundColor: colors.warningFill },
  longOverdue: { backgroundColor: colors.accent },
})
