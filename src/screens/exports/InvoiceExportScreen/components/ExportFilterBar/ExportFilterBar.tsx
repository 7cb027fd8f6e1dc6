import ChipRow from "components/ChipRow/ChipRow"
import DateRangeSheet from "components/DateRangeSheet/DateRangeSheet"
import FilterChip from "components/FilterChip/FilterChip"
import LocationFilterChip from "components/LocationFilterChip/LocationFilterChip"
import { parseISO } from "date-fns/parseISO"
import { subMonths } from "date-fns/subMonths"
import { useDisclosure } from "hooks/useDisclosure"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { formatDateRange } from "utils/dateFormat"
import { type DateRange, getToday } from "utils/dates"
import {
  formatMonthRange,
  getMonthRange,
  getPeriodRange,
} from "utils/spendingPeriods"

const MONTH_OFFSETS = [0, 1, 2]
const YEAR_PERIODS = ["thisYear", "lastYear"] as const

type Props = {
  range: DateRange
  locationId: string | null
  /** Receives null for the default range. */
  onRangeChange: (range: DateRange | null) => void
  /** Adds the location filter. */
  onLocationChange?: (locationId: string | null) => void
}

export default function ExportFilterBar({
  range,
  locationId,
  onRangeChange,
  onLocationChange,
}: Props) {
  const { t } = useTranslation(["invoiceExport", "payments"])
  const sheet = useDisclosure()
  const today = getToday()

  const monthPresets = MONTH_OFFSETS.map((offset) => {
    const month = getMonthRange(subMonths(parseISO(today), offset))
    return { label: formatMonthRange(month), range: month }
  })
  const yearPresets = YEAR_PERIODS.map((period) => ({
    label: t(`payments:spending.periods.${period}`),
    range: getPeriodRange(period, today),
  }))

  return (
    <View>
      <ChipRow isScrollable>
        <FilterChip label={formatDateRange(range)} onPress={sheet.open} />
        {onLocationChange && (
          <LocationFilterChip
            locationId={locationId}
            onChange={onLocationChange}
          />
        )}
      </ChipRow>
      <DateRangeSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("period")}
        value={range}
        onChange={onRangeChange}
        presets={[...monthPresets, ...yearPresets]}
      />
    </View>
  )
}
