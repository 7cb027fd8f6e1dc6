import { StyleSheet } from "react-native"
import { colors, radius, sizes, spacing } from "styles/theme"

const DOT_SIZE = 5
const RING_SIZE = 8

export default StyleSheet.create({
  day: {
    width: sizes.touchTarget,
    alignItems: "center",
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.controlBorder },
  selected: {
    borderColor: colors.surfaceInverse,
    backgroundColor: colors.surfaceInverse,
  },
  markSlot: { height: RING_SIZE, justifyContent: "center" },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.textSecondary,
  },
  inverseDot: { backgroundColor: colors.textInverse },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.warning,
  },
  inverseRing: { borderColor: colors.warningInverse },
})
