import { StyleSheet } from "react-native"
import { colors, radius, spacing } from "styles/theme"

const DOT_SIZE = 14
const HALO_SIZE = 22
const CONNECTOR_HEIGHT = 2

export default StyleSheet.create({
  tracker: { flexDirection: "row", marginHorizontal: -spacing.xs },
  step: { flex: 1, alignItems: "center", gap: spacing.xxs },
  connector: {
    position: "absolute",
    top: (HALO_SIZE - CONNECTOR_HEIGHT) / 2,
    left: "50%",
    width: "100%",
    height: CONNECTOR_HEIGHT,
    backgroundColor: colors.chipBorder,
  },
  halo: { padding: (HALO_SIZE - DOT_SIZE) / 2, borderRadius: radius.pill },
  currentHalo: { backgroundColor: colors.accentSelected },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.chipBorder,
  },
  reached: { backgroundColor: colors.accent },
})
