import FilterChip from "components/FilterChip/FilterChip"
import PickerSheet from "components/PickerSheet/PickerSheet"
import { useDisclosure } from "hooks/useDisclosure"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { getToday } from "utils/dates"
import {
  formatMonthRange,
  getPeriodRange,
  SPENDING_PERIODS,
  type SpendingPeriod,
} from "utils/spendingPeriods"

type Props = {
  period: SpendingPeriod
  onChange: (period: SpendingPeriod) => void
}

function formatPeriod(period: SpendingPeriod): string {
  return formatMonthRange(getPeriodRange(period, getToday()))
}

export default function SpendingPeriodChip({ period, onChange }: Props) {
  const { t } = useTranslation("payments")
  const sheet = useDisclosure()

  return (
    <View>
      <FilterChip label={formatPeriod(period)} onPress={sheet.open} />
      <PickerSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("spending.period")}
        options={SPENDING_PERIODS.map((value) => ({
          value,
          label: t(`spending.periods.${value}`),
          subtitle: formatPeriod(value),
        }))}
        value={period}
        onSelect={onChange}
      />
    </View>
  )
}
