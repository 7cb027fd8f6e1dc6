import FilterChip from "components/FilterChip/FilterChip"
import LocationSheet from "components/LocationSheet/LocationSheet"
import { useDisclosure } from "hooks/useDisclosure"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useLocations } from "services/api/locations"

type Props = {
  locationId: string | null
  onChange: (locationId: string | null) => void
}

/** Filters history by a location, which may be archived. Hidden for a single one. */
export default function LocationFilterChip({ locationId, onChange }: Props) {
  const { t } = useTranslation("restaurant")
  const locations = useLocations({ includeArchived: true }).data ?? []
  const sheet = useDisclosure()
  const location = locations.find(({ id }) => id === locationId)

  if (locations.length <= 1 && !location) return null

  return (
    <View>
      <FilterChip
        label={location?.name ?? t("allLocations")}
        isSelected={location !== undefined}
        onPress={sheet.open}
      />
      <LocationSheet
        includesArchived
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        locationId={locationId}
        onSelect={onChange}
      />
    </View>
  )
}
