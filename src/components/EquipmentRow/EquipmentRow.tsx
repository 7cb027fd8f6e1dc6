import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import ListRow from "components/ListRow/ListRow"
import Tag from "components/Tag/Tag"
import { useTranslation } from "react-i18next"
import type { Equipment } from "services/api/equipment"
import {
  type UnitWarnings,
  useUnitWarnings,
} from "services/api/equipmentReports"
import { formatMakeAndModel } from "utils/formatMakeAndModel"
import { joinDetails } from "utils/text"

type Props = { unit: Equipment; onPress: () => void }

function getTag(unit: Equipment, warnings: UnitWarnings | undefined) {
  if (unit.isArchived) return { key: "archived", tone: "neutral" } as const
  if (warnings?.openJob) return { key: "openJob", tone: "warning" } as const
  if (warnings?.warrantyEndsOn)
    return { key: "warranty", tone: "success" } as const
  if (warnings?.recentRepair)
    return { key: "recentRepair", tone: "info" } as const
  return undefined
}

export default function EquipmentRow({ unit, onPress }: Props) {
  const { t } = useTranslation("equipment")
  const tag = getTag(unit, useUnitWarnings(unit.locationId, unit.id))

  return (
    <ListRow
      title={unit.label}
      subtitle={
        joinDetails([unit.area, formatMakeAndModel(unit)]) || unit.categoryName
      }
      leading={
        <CategoryIcon categoryId={unit.categoryId} group={unit.categoryGroup} />
      }
      trailing={tag && <Tag label={t(`tags.${tag.key}`)} tone={tag.tone} />}
      onPress={onPress}
    />
  )
}
