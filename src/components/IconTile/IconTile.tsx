import Icon, { type IconComponent } from "components/Icon/Icon"
import Tile from "components/Tile/Tile"
import type { Tone } from "styles/theme"

type Props = { icon: IconComponent; tone?: Tone }

export default function IconTile({ icon, tone = "neutral" }: Props) {
  return (
    <Tile tone={tone}>
      <Icon
        icon={icon}
        size={22}
        color={tone === "neutral" ? "primary" : tone}
      />
    </Tile>
  )
}
