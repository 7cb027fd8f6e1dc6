import { StyleSheet } from "react-native"
import { colors, radius, sizes, spacing } from "styles/theme"

const CALL_ICON_SIZE = 32

export default StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.textPrimary },
  summary: { gap: spacing.sm, padding: spacing.lg },
  summaryAboveCall: { paddingBottom: 0 },
  status: { gap: spacing.xxs, paddingVertical: spacing.xxs },
  statusBesideCall: { paddingRight: sizes.touchTarget + spacing.sm },
  // Overlays the summary, since a button inside a button is hidden from screen readers.
  callButton: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.xl + spacing.sm,
  },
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
