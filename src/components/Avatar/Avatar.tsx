import { View } from "react-native"
import AppText from "components/AppText/AppText"
import Tile from "components/Tile/Tile"
import { sizes, type Tone } from "styles/theme"

const LARGE_SIZE = 64

type Props = { name: string; tone?: Tone; isLarge?: boolean }

function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? []
  return words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join("")
    .toUpperCase()
}

export default function Avatar({
  name,
  tone = "neutral",
  isLarge = false,
}: Props) {
  return (
    <View aria-hidden>
      <Tile tone={tone} size={isLarge ? LARGE_SIZE : sizes.iconTile}>
        <AppText
          variant={isLarge ? "question" : "rowTitle"}
          color={tone === "neutral" ? "primary" : tone}
          allowFontScaling={false}
        >
          {getInitials(name)}
        </AppText>
      </Tile>
    </View>
  )
}
