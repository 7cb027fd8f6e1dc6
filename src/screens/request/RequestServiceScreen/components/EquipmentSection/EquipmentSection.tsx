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
import { useLocationWarnings } from "services/api/equipmentReports"
import type { Location } from "services/api/locations"
import AddEquipmentSheet from "../AddEquipmentSheet/AddEquipmentSheet"

/** Keeps the categories visible under a long equipment list. */
const COLLAPSED_ROW_COUNT = 4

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
  const equipmentQuery = useLocationEquipment(location.id)
  const warnings = useLocationWarnings(location.id)
  const searchEquipment = useEquipmentSearch(equipmentQuery.data, categories)
  const fullList = useDisclosure()
  const addSheet = useDisclosure()
  const equipmentList = query
    ? searchEquipment(query)
    : (equipmentQuery.data ?? []).filter(
        (equipment) => !group || equipment.categoryGroup === group
      )
  const visibleEquipment = fullList.isOpen
    ? equipmentList
    : equipmentList.slice(0, COLLAPSED_ROW_COUNT)

  function renderEmptyState() {
    if (
      !equipmentQuery.data &&
      !equipmentQuery.error &&
      !equipmentQuery.isPaused
    ) {
      return (
        <Skeleton>
          <SkeletonRows count={1} />
        </Skeleton>
      )
    }
    const loadedKey = equipmentQuery.data?.length
      ? "categoryStep.noEquipmentMatch"
      : "categoryStep.noEquipment"
    const missingKey = equipmentQuery.isPaused
      ? "categoryStep.equipmentOffline"
      : "categoryStep.equipmentUnavailable"
    return (
      <AppText variant="caption" color="secondary">
        {t(equipmentQuery.data ? loadedKey : missingKey)}
      </AppText>
    )
  }

  return (
    <Section
      title={t("categoryStep.equipment")}
      gap={equipmentList.length === 0 ? "sm" : undefined}
      action={{
        label: t("common:actions.add"),
        accessibilityLabel: t("categoryStep.addEquipment"),
        onPress: addSheet.open,
      }}
    >
      {equipmentList.length === 0 && renderEmptyState()}
      {visibleEquipment.map((equipment) => (
        <EquipmentRow
          key={equipment.id}
          equipment={equipment}
          warnings={warnings}
          onPress={() => onSelect(equipment)}
        />
      ))}
      {visibleEquipment.length < equipmentList.length && (
        <TextButton
          label={t("categoryStep.showAllEquipment", {
            total: equipmentList.length,
          })}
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
