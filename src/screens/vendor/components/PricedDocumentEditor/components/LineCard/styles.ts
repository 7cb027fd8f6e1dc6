import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  title: { flex: 1 },
  // The negative margin keeps the touch target from increasing the heading's height.
  removeButton: {
    marginVertical: -spacing.md,
    marginLeft: -spacing.sm,
    marginRight: -spacing.md,
  },
  quantityField: { flexGrow: 1, flexBasis: 96 },
  priceField: { flexGrow: 1, flexBasis: 176 },
  fullWidth: { flexBasis: "100%" },
})
