import { Circle, Path, Rect } from "react-native-svg"
import { colors } from "styles/theme"
import AccentBadge from "./AccentBadge"

export function KitchenDrawing() {
  return (
    <>
      <Path d="M10 142h220M42 136v6M82 136v6M112 136v6M192 136v6" />
      <Rect x={34} y={32} width={56} height={104} rx={6} />
      <Path d="M34 74h56M44 50v14M44 84v20" />
      <Path d="M134 10h36v14l24 18h-84l24-18z" />
      <Path d="M116 68v12a6 6 0 0 0 6 6h20a6 6 0 0 0 6-6V68M112 68h40M128 63h8" />
      <Rect x={104} y={86} width={96} height={50} rx={5} />
      <Path d="M104 101h96M120 94h1M136 94h1M168 94h1M184 94h1" />
      <Rect x={118} y={108} width={68} height={20} rx={3} />
      <AccentBadge x={90} y={32} glyph="check" />
    </>
  )
}

export function WelcomeDrawing() {
  return (
    <>
      <Path d="M22 58h108v84H22z" />
      <Rect x={48} y={16} width={56} height={20} rx={4} />
      <Path d="M62 26h28" stroke={colors.accent} />
      <Path d="M26 36h100l10 24a12 10 0 0 1-24 0a12 10 0 0 1-24 0a12 10 0 0 1-24 0a12 10 0 0 1-24 0a12 10 0 0 1-24 0z" />
      <Path
        d="M46 36h20l-2 24a12 10 0 0 1-24 0zM86 36h20l6 24a12 10 0 0 1-24 0z"
        fill={colors.accent}
      />
      <Rect x={34} y={84} width={46} height={36} rx={3} />
      <Path d="M47 110a10 10 0 0 1 20 0M43 110h28M57 97v3" />
      <Path d="M92 142V87a3 3 0 0 1 3-3h21a3 3 0 0 1 3 3v55M99 111v8" />
      <Path d="M144 133V94a6 6 0 0 1 6-6h48a8 8 0 0 1 7 4l10 18l8 3a6 6 0 0 1 4 6v14z" />
      <Path d="M194 96v14h21M4 142h232" fill="none" />
      <Circle cx={163} cy={133} r={9} />
      <Circle cx={208} cy={133} r={9} />
      <Path d="M156 104h24M156 112h14" stroke={colors.accent} />
      <AccentBadge x={182} y={60} glyph="check" />
    </>
  )
}

export function MaintenanceDrawing() {
  return (
    <>
      <Path d="M78 84V58a17 17 0 0 1-1-30v14l7 4l7-4V28a17 17 0 0 1-1 30v26" />
      <Path d="M106 84V72a6 6 0 0 1 6-6h20a6 6 0 0 1 6 6v12" fill="none" />
      <Path d="M156 84V62" />
      <Rect x={149} y={30} width={14} height={32} rx={5} />
      <Rect x={58} y={84} width={128} height={58} rx={6} />
      <Path d="M58 106h128M156 39v14M30 142h184" />
      <Rect x={113} y={99} width={18} height={16} rx={3} />
      <AccentBadge x={186} y={84} glyph="check" />
    </>
  )
}

export function TeamDrawing() {
  return (
    <>
      <Path d="M122 142v-14a26 26 0 0 1 26-26h12a26 26 0 0 1 26 26v14" />
      <Circle cx={154} cy={78} r={17} />
      <Path d="M138 73h42M142 103v19h24v-19" fill="none" />
      <Path d="M54 142v-16a28 28 0 0 1 28-28h18a28 28 0 0 1 28 28v16" />
      <Path d="M74 62v12a17 17 0 0 0 34 0V62" />
      <Path d="M74 62V48a12 12 0 1 1 4-23a14 14 0 0 1 26 0a12 12 0 1 1 4 23v14z" />
      <Path d="M84 114h1M98 114h1M84 127h1M98 127h1M74 54h34M30 142h184" />
      <AccentBadge x={180} y={38} glyph="plus" />
    </>
  )
}
