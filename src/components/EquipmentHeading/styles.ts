import { StyleSheet } from "react-native"
import { sizes } from "styles/theme"

export default StyleSheet.create({
  title: { flex: 1 },
  // Aligns the icon, not its touch target, with the page gutter.
  menuButton: { marginRight: (sizes.iconLarge - sizes.touchTarget) / 2 },
})
