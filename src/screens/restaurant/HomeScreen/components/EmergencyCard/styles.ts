import { StyleSheet } from "react-native"
import { colors, radius, spacing } from "styles/theme"

const CALL_ICON_SIZE = 32

export default StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.textPrimary },
  summary: { gap: spacing.sm, padding: spacing.lg },
  summaryAboveCall: { paddingBottom: 0 },
  status: { gap: spacing.xxs, paddingVertical: spacing.xxs },
  call: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  callIcon: {
    width: CALL_ICON_SIZE,
    height: CALL_ICON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  callLabel: { flex: 1 },
})
