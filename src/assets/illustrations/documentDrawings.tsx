import { Path, Rect } from "react-native-svg"
import { colors } from "styles/theme"
import AccentBadge from "./AccentBadge"

export function InboxDrawing() {
  return (
    <>
      <Path d="M56 104l18-36h96l18 36v20H56z" />
      <Rect x={86} y={26} width={72} height={98} rx={5} />
      <Path d="M100 48h30M100 62h44M100 76h44M100 90h24" />
      <Path d="M56 104h38l7 14h42l7-14h38v32a6 6 0 0 1-6 6H62a6 6 0 0 1-6-6zM30 142h184" />
      <AccentBadge x={158} y={28} glyph="check" />
    </>
  )
}

export function CalendarDrawing() {
  return (
    <>
      <Rect x={62} y={34} width={120} height={108} rx={8} />
      <Path d="M62 62h120M92 24v20M152 24v20M30 142h184" />
      <Path d="M80 82h8M105 82h8M131 82h8M156 82h8M80 102h8M131 102h8M156 102h8M80 122h8M105 122h8M131 122h8" />
      <Rect
        x={100}
        y={93}
        width={18}
        height={18}
        rx={5}
        fill={colors.accentSelected}
        stroke={colors.accent}
      />
      <AccentBadge x={182} y={38} glyph="clock" />
    </>
  )
}

export function ReceiptDrawing() {
  return (
    <>
      <Path d="M160 20h8a10 10 0 0 1 10 10v20h-20" />
      <Path d="M168 20H86a10 10 0 0 0-10 10v112l10-7l10 7l11-7l10 7l10-7l11 7l10-7l10 7V30a10 10 0 0 1 10-10z" />
      <Path d="M92 44h30M92 62h28M134 62h8M92 76h20M134 76h8M92 90h26M134 90h8M92 104h50" />
      <Path d="M122 118h20" stroke={colors.accent} strokeWidth={4} />
    </>
  )
}

export function PaidDrawing() {
  return (
    <>
      <Path d="M66 142V18l10 6l9-6l10 6l9-6l10 6l9-6l10 6l9-6v124" />
      <Path d="M80 44h28M80 58h48M80 72h36" />
      <Rect x={98} y={84} width={92} height={58} rx={7} />
      <Path d="M98 98h92v9H98z" fill={colors.textPrimary} />
      <Path d="M110 128h20M138 128h8M30 142h184" />
      <AccentBadge x={146} y={44} glyph="check" />
    </>
  )
}

export function CardDrawing() {
  return (
    <>
      <Rect x={76} y={36} width={116} height={74} rx={8} />
      <Path d="M76 50h116v10H76z" fill={colors.textPrimary} />
      <Rect x={52} y={68} width={116} height={74} rx={8} />
      <Rect
        x={66}
        y={84}
        width={22}
        height={17}
        rx={4}
        fill={colors.accentSelected}
        stroke={colors.accent}
      />
      <Path d="M66 116h16M90 116h16M114 116h16M138 116h16M66 129h28M30 142h184" />
    </>
  )
}
