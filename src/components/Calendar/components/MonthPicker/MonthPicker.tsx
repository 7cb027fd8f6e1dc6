import { useState } from "react"
import { useTranslation } from "react-i18next"
import ChipGroup from "components/ChipGroup/ChipGroup"
import { formatDate } from "utils/dateFormat"

const DEFAULT_PAST_YEARS = 29
const DEFAULT_FUTURE_YEARS = 10

type Props = {
  monthStart: string
  minDate?: string
  maxDate?: string
  onSelect: (monthStart: string) => void
}

function getYear(date: string): number {
  return Number(date.slice(0, 4))
}

export default function MonthPicker({
  monthStart,
  minDate,
  maxDate,
  onSelect,
}: Props) {
  const { t } = useTranslation("common")
  const [year, setYear] = useState<number | null>(null)

  if (year === null) {
    const currentYear = new Date().getFullYear()
    const firstYear = minDate
      ? getYear(minDate)
      : currentYear - DEFAULT_PAST_YEARS
    const lastYear = maxDate
      ? getYear(maxDate)
      : currentYear + DEFAULT_FUTURE_YEARS
    const yearOptions = Array.from(
      { length: lastYear - firstYear + 1 },
      (_, index) => ({
        value: firstYear + index,
        label: String(firstYear + index),
      })
    )
    return (
      <ChipGroup
        label={t("calendar.year")}
        columnCount={5}
        options={yearOptions}
        value={getYear(monthStart)}
        onChange={setYear}
      />
    )
  }

  const monthOptions = Array.from({ length: 12 }, (_, index) => {
    const month = `${year}-${String(index + 1).padStart(2, "0")}`
    return {
      value: `${month}-01`,
      label: formatDate(`${month}-01`, "month"),
      isDisabled:
        month < (minDate ?? month).slice(0, 7) || month > (maxDate ?? month),
    }
  })
  return (
    <ChipGroup
      label={t("calendar.month")}
      columnCount={3}
      options={monthOptions}
      value={monthStart}
      onChange={onSelect}
    />
  )
}
