import { Circle, Path, Rect } from "react-native-svg"
import { colors } from "styles/theme"
import AccentBadge from "./AccentBadge"

export function SentDrawing() {
  return (
    <>
      <Path d="M28 136c20 6 44 0 62-20" fill="none" strokeDasharray="2 8" />
      <Path d="M102 88l6 36l22-22" />
      <Path d="M188 26L66 72l36 16l14 6l40 26z" />
      <Path d="M102 88l86-62l-72 68l-8 30M46 96l16-8M58 108l16-9" fill="none" />
      <AccentBadge x={178} y={100} glyph="check" />
    </>
  )
}

export function ChatDrawing() {
  return (
    <>
      <Path d="M58 28h82a10 10 0 0 1 10 10v40a10 10 0 0 1-10 10H82l-18 16V88h-6a10 10 0 0 1-10-10V38a10 10 0 0 1 10-10z" />
      <Path d="M66 50h64M66 65h36" />
      <Path d="M128 74h58a10 10 0 0 1 10 10v28a10 10 0 0 1-10 10h-4v15l-17-15h-37a10 10 0 0 1-10-10V84a10 10 0 0 1 10-10z" />
      <Path
        d="M141 98h.1M157 98h.1M173 98h.1"
        stroke={colors.accent}
        strokeWidth={8}
      />
    </>
  )
}

export function SearchDrawing() {
  return (
    <>
      <Rect x={62} y={24} width={88} height={112} rx={7} />
      <Path d="M78 46h42M78 62h28M78 78h20M78 94h20M78 110h28" />
      <Path d="M163 103l27 27a6 6 0 0 1-9 9l-27-27z" />
      <Circle cx={140} cy={88} r={30} />
      <Path
        d="M122 88a18 18 0 0 1 18-18"
        stroke={colors.accent}
        strokeWidth={3}
      />
    </>
  )
}

export function OfflineDrawing() {
  return (
    <>
      <Path d="M80 112a26 26 0 0 1-3-52a40 40 0 0 1 77-4a28 28 0 1 1 10 56z" />
      <Path
        d="M96 76a32 32 0 0 1 44 0M106 87a18 18 0 0 1 24 0M118 98h.1"
        strokeWidth={3}
      />
      <AccentBadge x={178} y={108} glyph="alert" />
    </>
  )
}

export function FailedDrawing() {
  return (
    <>
      <Path
        d="M66 82H54a16 16 0 0 0 0 32a14 14 0 0 1 0 28H22M178 82h8a16 16 0 0 1 16 16v28a16 16 0 0 0 16 16h6"
        fill="none"
      />
      <Path d="M102 71h16M102 93h16" strokeWidth={4} />
      <Path d="M102 58H88a22 22 0 0 0-22 22v4a22 22 0 0 0 22 22h14zM102 52v60" />
      <Path d="M142 58h14a22 22 0 0 1 22 22v4a22 22 0 0 1-22 22h-14zM142 52v60" />
      <Path
        d="M124 26v14M106 32l6 10M142 32l-6 10"
        stroke={colors.accent}
        strokeWidth={3}
      />
    </>
  )
}
