import { THUMBNAIL_SIZE } from "components/PhotoThumbnails/styles"
import { StyleSheet } from "react-native"
import { colors, radius } from "styles/theme"

export default StyleSheet.create({
  addButton: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
  },
})
