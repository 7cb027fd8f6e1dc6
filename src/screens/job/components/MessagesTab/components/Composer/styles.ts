import { StyleSheet } from "react-native"
import { colors, sizes, spacing, typography } from "styles/theme"

const MAX_LINE_COUNT = 5

export default StyleSheet.create({
  // Aligns the icon, not its touch target, with the gutter.
  photoButton: { marginLeft: (sizes.iconLarge - sizes.touchTarget) / 2 },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: typography.body.lineHeight * MAX_LINE_COUNT + 2 * spacing.md,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.lg,
    // iOS ignores paddingVertical on a multiline input.
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.track,
    color: colors.textPrimary,
    includeFontPadding: false,
  },
})
