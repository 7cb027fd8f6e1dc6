import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  // The margin offsets the padding of `LanguageButton`.
  header: { paddingTop: spacing.sm, marginRight: -spacing.md },
  introduction: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
})
