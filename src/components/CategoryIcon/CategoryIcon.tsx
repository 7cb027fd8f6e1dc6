import IconTile from "components/IconTile/IconTile"
import { type CategoryGroup, useCategory } from "services/api/categories"
import type { Tone } from "styles/theme"
import { CATEGORY_ICONS, GROUP_TILES } from "./icons"

type Props = {
  categoryId?: string
  /** The icon to render without `categoryId`, or until the catalog has loaded. */
  group?: CategoryGroup
  /** Overrides the color of `group`. */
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
