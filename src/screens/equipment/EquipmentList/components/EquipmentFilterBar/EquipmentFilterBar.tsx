import ChipRow from "components/ChipRow/ChipRow"
import Column from "components/Column/Column"
import FilterChip from "components/FilterChip/FilterChip"
import LocationSheet from "components/LocationSheet/LocationSheet"
import SearchField from "components/SearchField/SearchField"
import { useDisclosure } from "hooks/useDisclosure"
import { useSelectedLocation } from "hooks/useSelectedLocation"
import { useTranslation } from "react-i18next"
import { useDispatch } from "react-redux"
import { useLocations } from "services/api/locations"
import { setSelectedLocation } from "store/workspace"
import styles from "./styles"

type Props = { searchText: string; onSearch: (text: string) => void }

export default function EquipmentFilterBar({ searchText, onSearch }: Props) {
  const { t } = useTranslation(["equipment", "restaurant"])
  const dispatch = useDispatch()
  const locationSheet = useDisclosure()
  const locationCount = useLocations().data?.length ?? 0
  const selectedLocation = useSelectedLocation()

  return (
    <Column gap="xs" style={styles.bar}>
      <SearchField
        value={searchText}
        onChangeText={onSearch}
        placeholder={t("list.search")}
      />
      {locationCount > 1 && (
        <ChipRow>
          <FilterChip
            label={selectedLocation?.name ?? t("restaurant:allLocations")}
            isSelected={selectedLocation !== undefined}
            onPress={locationSheet.open}
          />
        </ChipRow>
      )}
      <LocationSheet
        isOpen={locationSheet.isOpen}
        onClose={locationSheet.close}
        locationId={selectedLocation?.id ?? null}
        onSelect={(locationId) => dispatch(setSelectedLocation(locationId))}
      />
    </Column>
  )
}
