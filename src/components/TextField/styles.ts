import { StyleSheet } from "react-native"
import { colors, fonts, typography } from "styles/theme"

export default StyleSheet.create({
  // A single-line input has no lineHeight, which shifts its text on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: typography.body.lineHeight,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    includeFontPadding: false,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: typography.body.lineHeight * 2,
    maxHeight: typography.body.lineHeight * 8,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
})
