import { StyleSheet } from "react-native"
import { colors, radius } from "styles/theme"

export default StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  radio: { borderRadius: radius.pill },
  selectedRadio: { borderWidth: 6, borderColor: colors.accent },
  checkbox: { borderRadius: 6 },
  selectedCheckbox: {
    borderColor: colors.textPrimary,
    backgroundColor: colors.textPrimary,
  },
})
