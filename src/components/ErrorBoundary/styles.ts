import { StyleSheet } from "react-native"
import { colors, spacing } from "styles/theme"

export default StyleSheet.create({
  screen: {
    flex: 1,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.surface,
  },
})
