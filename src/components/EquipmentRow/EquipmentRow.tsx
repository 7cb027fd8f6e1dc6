import CategoryIcon from "components/CategoryIcon/CategoryIcon"
import ListRow from "components/ListRow/ListRow"
import Tag from "components/Tag/Tag"
import { useTranslation } from "react-i18next"
import type { Equipment } from "services/api/equipment"
import {
  type EquipmentWarningSet,
  findWarningSet,
} from "services/api/equipmentReports"
import { formatMakeAndModel } from "utils/formatMakeAndModel"
import { joinDetails } from "utils/text"

type Props = {
  equipment: Equipment
  /** The warnings of the whole list. */
  warnings: EquipmentWarningSet[] | undefined
  onPress: () => void
}

function getTag(
  equipment: Equipment,
  warnings: EquipmentWarningSet | undefined
) {
  if (equipment.isArchived) return { key: "archived", tone: "neutral" } as const
  if (warnings?.openJob) return { key: "openJob", tone: "warning" } as const
  if (warnings?.warrantyEndsOn)
    return { key: "warranty", tone: "success" } as const
  if (warnings?.recentRepair)
    return { key: "recentRepair", tone: "info" } as const
  return undefined
}

export default function EquipmentRow({ equipment, warnings, onPress }: Props) {
  const { t } = useTranslation("equipment")
  const tag = getTag(equipment, findWarningSet(warnings, equipment.id))

  return (
    <ListRow
      title={equipment.label}
      subtitle={
        joinDetails([equipment.area, formatMakeAndModel(equipment)]) ||
        equipment.categoryName
      }
      leading={
        <CategoryIcon
          categoryId={equipment.categoryId}
          group={equipment.categoryGroup}
        />
      }
      trailing={tag && <Tag label={t(`tags.${tag.key}`)} tone={tag.tone} />}
      onPress={onPress}
    />
  )
}
