import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"
import { NAME_COLUMN_WIDTH } from "../TechnicianLane/styles"

export default StyleSheet.create({
  container: { paddingBottom: spacing.xs },
  axis: { marginLeft: NAME_COLUMN_WIDTH },
})
