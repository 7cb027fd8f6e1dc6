import { StyleSheet } from "react-native"
import { sizes, spacing } from "styles/theme"

export default StyleSheet.create({
  container: { justifyContent: "center" },
  callButton: { position: "absolute", right: spacing.xs },
  callButtonSpacer: { width: sizes.iconLarge },
})
