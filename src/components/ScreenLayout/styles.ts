import { StyleSheet } from "react-native"
import { colors } from "styles/theme"

export default StyleSheet.create({
  layout: { flex: 1, backgroundColor: colors.surface },
})
