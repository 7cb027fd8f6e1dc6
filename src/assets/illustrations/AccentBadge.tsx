import { Circle, G, Path } from "react-native-svg"
import { colors } from "styles/theme"

const GLYPH_PATHS = {
  check: "M-7 0l5 5l9-10",
  plus: "M-6 0h12M0-6v12",
  alert: "M0-7v8M0 7v.1",
  clock: "M0-7v7l5 4",
}

type Props = { x: number; y: number; glyph: keyof typeof GLYPH_PATHS }

export default function AccentBadge({ x, y, glyph }: Props) {
  return (
    <G
      transform={`translate(${x} ${y})`}
      stroke={colors.surface}
      strokeWidth={3}
    >
      <Circle r={16} fill={colors.accent} />
      <Path d={GLYPH_PATHS[glyph]} fill="none" />
    </G>
  )
}
