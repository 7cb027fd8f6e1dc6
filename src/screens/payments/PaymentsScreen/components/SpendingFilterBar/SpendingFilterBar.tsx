import ChipRow from "components/ChipRow/ChipRow"
import FilterChip from "components/FilterChip/FilterChip"
import LocationSheet from "components/LocationSheet/LocationSheet"
import SpendingPeriodChip from "components/SpendingPeriodChip/SpendingPeriodChip"
import { useDisclosure } from "hooks/useDisclosure"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { type Location, useLocations } from "services/api/locations"
import type { SpendingPeriod } from "utils/spendingPeriods"

type Props = {
  period: SpendingPeriod
  location: Location | undefined
  onPeriodChange: (period: SpendingPeriod) => void
  onLocationChange: (locationId: string | null) => void
}

export default function SpendingFilterBar({
  period,
  location,
  onPeriodChange,
  onLocationChange,
}: Props) {
  const { t } = useTranslation("restaurant")
  const locations = useLocations({ includeArchived: true }).data ?? []
  const locationSheet = useDisclosure()

  return (
    <View>
      <ChipRow isScrollable>
        <SpendingPeriodChip period={period} onChange={onPeriodChange} />
        {(locations.length > 1 || location) && (
          <FilterChip
            label={location?.name ?? t("allLocations")}
            isSelected={location !== undefined}
            onPress={locationSheet.open}
          />
        )}
      </ChipRow>
      <LocationSheet
        includesArchived
        isOpen={locationSheet.isOpen}
        onClose={locationSheet.close}
        locationId={location?.id ?? null}
        onSelect={onLocationChange}
      />
    </View>
  )
}
