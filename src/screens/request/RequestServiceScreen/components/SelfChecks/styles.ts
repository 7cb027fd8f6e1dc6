import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  // The negative margin lets the touch target overlap the adjacent gaps.
  toggle: { justifyContent: "space-between", marginVertical: -spacing.sm },
  card: { marginTop: spacing.sm },
})
