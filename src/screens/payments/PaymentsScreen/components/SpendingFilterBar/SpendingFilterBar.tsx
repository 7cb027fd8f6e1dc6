import ChipRow from "components/ChipRow/ChipRow"
import FilterChip from "components/FilterChip/FilterChip"
import LocationSheet from "components/LocationSheet/LocationSheet"
import PickerSheet from "components/PickerSheet/PickerSheet"
import { useDisclosure } from "hooks/useDisclosure"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useLocations } from "services/api/locations"
import { getToday } from "utils/dates"
import {
  formatMonthRange,
  getPeriodRange,
  SPENDING_PERIODS,
  type SpendingPeriod,
} from "utils/spendingPeriods"

type Props = {
  period: SpendingPeriod
  locationId: string | null
  onPeriodChange: (period: SpendingPeriod) => void
  onLocationChange: (locationId: string | null) => void
}

function formatPeriod(period: SpendingPeriod): string {
  return formatMonthRange(getPeriodRange(period, getToday()))
}

export default function SpendingFilterBar({
  period,
  locationId,
  onPeriodChange,
  onLocationChange,
}: Props) {
  const { t } = useTranslation(["payments", "restaurant"])
  const locations = useLocations().data ?? []
  const periodSheet = useDisclosure()
  const locationSheet = useDisclosure()
  const location = locations.find(({ id }) => id === locationId)

  return (
    <View>
      <ChipRow isScrollable>
        <FilterChip label={formatPeriod(period)} onPress={periodSheet.open} />
        {(locations.length > 1 || locationId !== null) && (
          <FilterChip
            label={location?.name ?? t("restaurant:allLocations")}
            isSelected={locationId !== null}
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
        isOpen={locationSheet.isOpen}
        onClose={locationSheet.close}
        locationId={locationId}
        onSelect={onLocationChange}
      />
    </View>
  )
}
