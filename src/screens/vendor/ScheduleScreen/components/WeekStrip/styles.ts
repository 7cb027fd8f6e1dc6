import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  controls: { marginTop: -spacing.sm },
  monthButton: { flex: 1 },
})
