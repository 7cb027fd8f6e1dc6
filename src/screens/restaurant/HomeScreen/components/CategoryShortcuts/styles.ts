import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xs,
    rowGap: spacing.md,
    paddingTop: spacing.xs,
  },
  shortcut: {
    flexGrow: 1,
    minWidth: 60,
    alignItems: "center",
    gap: spacing.xs,
  },
})
