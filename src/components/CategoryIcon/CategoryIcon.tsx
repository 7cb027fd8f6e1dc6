import IconTile from "components/IconTile/IconTile"
import { type CategoryGroup, useCategory } from "services/api/categories"
import type { Tone } from "styles/theme"
import { CATEGORY_ICONS, GROUP_TILES } from "./icons"

type Props = {
  categoryId?: string
  /** Draws the group's own tile: alone, or until the catalog has loaded. */
  group?: CategoryGroup
  /** Replaces the group's tint. */
  tone?: Tone
}

export default function CategoryIcon({
  categoryId,
  group = "other",
  tone,
}: Props) {
  const category = useCategory(categoryId)
  const groupTile = GROUP_TILES[category?.group ?? group]
  const icon = category && CATEGORY_ICONS[category.icon]
  return (
    <IconTile icon={icon ?? groupTile.icon} tone={tone ?? groupTile.tone} />
  )
}
