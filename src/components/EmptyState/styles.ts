import { StyleSheet } from "react-native"
import { spacing } from "styles/theme"

export default StyleSheet.create({
  container: {
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  fullSize: {
    flexGrow: 1,
    justifyContent: "center",
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  fullWidth: { paddingHorizontal: 0 },
  title: { marginTop: spacing.sm },
  action: { alignSelf: "stretch", marginTop: spacing.lg },
})
