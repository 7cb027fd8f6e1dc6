import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  cardsButton: { alignSelf: "center", paddingHorizontal: spacing.md },
})
