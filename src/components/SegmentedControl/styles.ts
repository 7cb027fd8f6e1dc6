import { StyleSheet } from "react-native"
import { colors, radius, sizes, spacing } from "styles/theme"

const TRACK_INSET = (sizes.touchTarget - sizes.chip) / 2

export default StyleSheet.create({
  track: {
    position: "absolute",
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    left: 0,
    right: 0,
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  segments: { flexDirection: "row", paddingHorizontal: spacing.xxs },
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: TRACK_INSET + spacing.xxs,
  },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control - spacing.xxs,
  },
  selected: { backgroundColor: colors.surfaceInverse },
})
