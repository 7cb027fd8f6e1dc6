export const colors = {
  accent: "#CC0000",
  accentTint: "#FFF2F2",
  accentSelected: "#FFE6E6",
  textPrimary: "#111114",
  textSecondary: "#66667A",
  textInverse: "#FFFFFF",
  textInverseSecondary: "#C9C9D1",
  surface: "#FFFFFF",
  surfaceSecondary: "#F5F5F5",
  surfaceInverse: "#3A3A3A",
  track: "#EDEDED",
  divider: "#E5E5E5",
  fieldBorder: "#DDDDDD",
  chipBorder: "#CBCBCB",
  controlBorder: "#737380",
  warning: "#8A5300",
  warningTint: "#FFF5E0",
  warningFill: "#E0A030",
  warningInverse: "#FFC966",
  info: "#1F5BB5",
  infoTint: "#ECF3FE",
  success: "#216F38",
  successTint: "#EAF6EE",
  transparent: "transparent",
} as const

/**
 * `warning`: the user must act. `info`: someone else must act.
 * `accent`: an emergency, a dispute or an error.
 */
export const tones = {
  neutral: {
    foreground: colors.textPrimary,
    background: colors.surfaceSecondary,
  },
  accent: { foreground: colors.accent, background: colors.accentTint },
  warning: { foreground: colors.warning, background: colors.warningTint },
  info: { foreground: colors.info, background: colors.infoTint },
  success: { foreground: colors.success, background: colors.successTint },
} as const

export type Tone = keyof typeof tones

export type TonedText = { text: string; tone: Tone }

export type ColorPair = { foreground: string; background: string }

/** Distinguishes people. Excludes red, which means an emergency or an error. */
export const personColors = [
  tones.info,
  tones.success,
  tones.warning,
  { foreground: "#6B3FB3", background: "#F3EEFC" },
  { foreground: "#0B6B73", background: "#E4F5F6" },
  { foreground: "#9C2F7C", background: "#FBECF6" },
  { foreground: "#5C6600", background: "#F3F6DC" },
  { foreground: "#414F6B", background: "#ECEFF5" },
] as const

/** Includes every tone, so a status tone is a valid text color. */
export const textColors = {
  primary: colors.textPrimary,
  secondary: colors.textSecondary,
  inverse: colors.textInverse,
  inverseSecondary: colors.textInverseSecondary,
  inverseWarning: colors.warningInverse,
  neutral: colors.textSecondary,
  accent: colors.accent,
  warning: colors.warning,
  info: colors.info,
  success: colors.success,
} as const

export type TextColor = keyof typeof textColors

/** Android selects a bundled font by file name and ignores `fontWeight`. */
export const fonts = {
  regular: "Montserrat-Regular",
  medium: "Montserrat-Medium",
  semiBold: "Montserrat-SemiBold",
  bold: "Montserrat-Bold",
} as const

export const typography = {
  amount: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 40 },
  tabTitle: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36 },
  question: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  header: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 24 },
  section: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  labelMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17 },
  footnote: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 15 },
  footnoteStrong: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
} as const

export type TextVariant = keyof typeof typography

/**
 * `moderate` is for headings, and for pinned text that takes its space from the
 * content. `compact` is for text in a control that cannot grow, such as a tab.
 */
export const fontScaleLimits = {
  default: 2,
  moderate: 1.5,
  compact: 1.3,
} as const

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  gutter: 16,
} as const

export const radius = { control: 8, card: 12, sheet: 28, pill: 999 } as const

export const sizes = {
  button: 48,
  field: 55,
  header: 56,
  iconTile: 44,
  touchTarget: 44,
  chip: 38,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
} as const

/** Values for `boxShadow`, which needs an opaque background. */
export const shadows = {
  floating: "0 2px 8px rgba(0, 0, 0, 0.12)",
  pinned: "0 -2px 6px rgba(0, 0, 0, 0.06)",
} as const

export const durations = { short: 200, fade: 300, pulse: 800 } as const
