import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  // The link's touch target extends into the card's padding.
  startLink: { marginBottom: -spacing.md },
})
