import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  // The touch target overhangs the gaps around it.
  toggle: { justifyContent: "space-between", marginVertical: -spacing.sm },
  card: { marginTop: spacing.sm },
})
