import { StyleSheet } from "react-native"

export default StyleSheet.create({
  stacked: { gap: 0 },
  inline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  inlineLabels: { flexGrow: 1, flexBasis: 100 },
})
