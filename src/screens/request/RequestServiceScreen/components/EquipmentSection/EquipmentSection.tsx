import AppText from "components/AppText/AppText"
import EquipmentRow from "components/EquipmentRow/EquipmentRow"
import Section from "components/Section/Section"
import Skeleton from "components/Skeleton/Skeleton"
import SkeletonRows from "components/SkeletonRows/SkeletonRows"
import TextButton from "components/TextButton/TextButton"
import { useDisclosure } from "hooks/useDisclosure"
import { useEquipmentSearch } from "hooks/useEquipmentSearch"
import { useLocationEquipment } from "hooks/useLocationEquipment"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useTranslation } from "react-i18next"
import type { Category, CategoryGroup } from "services/api/categories"
import type { Equipment } from "services/api/equipment"
import type { Location } from "services/api/locations"
import AddEquipmentSheet from "../AddEquipmentSheet/AddEquipmentSheet"

/** Keeps the services in view under a long equipment list. */
const COLLAPSED_UNIT_COUNT = 4

type Props = {
  location: Location
  categories: Category[]
  query: string
  group?: CategoryGroup
  suggestedCategoryId?: string
  onSelect: (equipment: Equipment) => void
}

export default function EquipmentSection({
  location,
  categories,
  query,
  group,
  suggestedCategoryId,
  onSelect,
}: Props) {
  const { t } = useTranslation(["request", "common"])
  const equipment = useLocationEquipment(location.id)
  const searchEquipment = useEquipmentSearch(equipment.data, categories)
  const fullList = useDisclosure()
  const addSheet = useDisclosure()
  const units = query
    ? searchEquipment(query)
    : (equipment.data ?? []).filter(
        (unit) => !group || unit.categoryGroup === group
      )
  const shownUnits = fullList.isOpen
    ? units
    : units.slice(0, COLLAPSED_UNIT_COUNT)

  function renderEmptyState() {
    if (!equipment.data && !equipment.error && !equipment.isPaused) {
      return (
        <Skeleton>
          <SkeletonRows count={1} />
        </Skeleton>
      )
    }
    const loadedKey = equipment.data?.length
      ? "service.noEquipmentMatch"
      : "service.noEquipment"
    return (
      <AppText variant="caption" color="secondary">
        {t(equipment.data ? loadedKey : "service.equipmentUnavailable")}
      </AppText>
    )
  }

  return (
    <Section
      title={t("service.equipment")}
      gap={units.length === 0 ? "sm" : undefined}
      action={{
        label: t("common:actions.add"),
        accessibilityLabel: t("service.addEquipment"),
        onPress: addSheet.open,
      }}
    >
      {units.length === 0 && renderEmptyState()}
      {shownUnits.map((unit) => (
        <EquipmentRow
          key={unit.id}
          unit={unit}
          onPress={() => onSelect(unit)}
        />
      ))}
      {shownUnits.length < units.length && (
        <TextButton
          label={t("service.showAllEquipment", { total: units.length })}
          trailingIcon={ChevronDown}
          onPress={fullList.open}
        />
      )}
      <AddEquipmentSheet
        isOpen={addSheet.isOpen}
        onClose={addSheet.close}
        locationId={location.id}
        suggestedCategoryId={suggestedCategoryId}
        onAdded={onSelect}
      />
    </Section>
  )
}
