import ChipRow from "components/ChipRow/ChipRow"
import FilterChip from "components/FilterChip/FilterChip"
import LocationSheet from "components/LocationSheet/LocationSheet"
import { useDisclosure } from "hooks/useDisclosure"
import { useSelectedLocation } from "hooks/useSelectedLocation"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useDispatch } from "react-redux"
import { useLocations } from "services/api/locations"
import { setSelectedLocation } from "store/workspace"

/** Changes `selectedLocationId`. Renders nothing if there is only one location. */
export default function SelectedLocationChip() {
  const { t } = useTranslation("restaurant")
  const dispatch = useDispatch()
  const sheet = useDisclosure()
  const locationCount = useLocations().data?.length ?? 0
  const selectedLocation = useSelectedLocation()

  if (locationCount < 2) return null
  return (
    <View>
      <ChipRow>
        <FilterChip
          label={selectedLocation?.name ?? t("allLocations")}
          isSelected={selectedLocation !== undefined}
          onPress={sheet.open}
        />
      </ChipRow>
      <LocationSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        locationId={selectedLocation?.id ?? null}
        onSelect={(locationId) => dispatch(setSelectedLocation(locationId))}
      />
    </View>
  )
}
