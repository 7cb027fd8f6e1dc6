import ChipRow from "components/ChipRow/ChipRow"
import FilterChip from "components/FilterChip/FilterChip"
import LocationSheet from "components/LocationSheet/LocationSheet"
import PickerSheet from "components/PickerSheet/PickerSheet"
import { useDisclosure } from "hooks/useDisclosure"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { type Location, useLocations } from "services/api/locations"
import { getToday } from "utils/dates"
import {
  formatMonthRange,
  getPeriodRange,
  SPENDING_PERIODS,
  type SpendingPeriod,
} from "utils/spendingPeriods"

type Props = {
  period: SpendingPeriod
  location: Location | undefined
  onPeriodChange: (period: SpendingPeriod) => void
  onLocationChange: (locationId: string | null) => void
}

function formatPeriod(period: SpendingPeriod): string {
  return formatMonthRange(getPeriodRange(period, getToday()))
}

export default function SpendingFilterBar({
  period,
  location,
  onPeriodChange,
  onLocationChange,
}: Props) {
  const { t } = useTranslation(["payments", "restaurant"])
  const locations = useLocations({ includeArchived: true }).data ?? []
  const periodSheet = useDisclosure()
  const locationSheet = useDisclosure()

  return (
    <View>
      <ChipRow isScrollable>
        <FilterChip label={formatPeriod(period)} onPress={periodSheet.open} />
        {(locations.length > 1 || location) && (
          <FilterChip
            label={location?.name ?? t("restaurant:allLocations")}
            isSelected={location !== undefined}
            onPress={locationSheet.open}
          />
        )}
      </ChipRow>
      <PickerSheet
        isOpen={periodSheet.isOpen}
        onClose={periodSheet.close}
        title={t("spending.period")}
        options={SPENDING_PERIODS.map((value) => ({
          value,
          label: t(`spending.periods.${value}`),
          subtitle: formatPeriod(value),
        }))}
        value={period}
        onSelect={onPeriodChange}
      />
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
