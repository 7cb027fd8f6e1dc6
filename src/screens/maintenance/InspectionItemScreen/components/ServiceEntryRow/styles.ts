import { StyleSheet } from "react-native"
import { sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  certificates: {
    paddingBottom: spacing.md,
    paddingLeft: sizes.iconTile + spacing.md,
  },
})
