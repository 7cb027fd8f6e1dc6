import { StyleSheet } from "react-native"

export default StyleSheet.create({
  // The default on iOS is "flex-start", which overrides the parent's alignment.
  toggle: { alignSelf: "center" },
})
