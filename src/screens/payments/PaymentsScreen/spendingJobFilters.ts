import { parseISO } from "date-fns/parseISO"
import type { CategoryGroup } from "services/api/categories"
import type { JobFilters } from "services/api/jobs"
import type {
  BreakdownRow,
  MonthSpending,
  SpendingDimension,
  SpendingFilters,
} from "services/api/spending"
import { getMonthRange } from "utils/spendingPeriods"

/** Returns the filters that match exactly the jobs summed in `month`. */
export function getMonthJobFilters(
  { locationId }: SpendingFilters,
  month: MonthSpending
): JobFilters {
  const { from, to } = getMonthRange(parseISO(month.firstDay))
  return { spentFrom: from, spentTo: to, locationId }
}

/** Returns the filters that match exactly the jobs summed in a row of `dimension`. */
export function getBreakdownJobFilters(
  { dateFrom, dateTo, locationId }: SpendingFilters,
  dimension: SpendingDimension,
  row: BreakdownRow
): JobFilters {
  return {
    spentFrom: dateFrom,
    spentTo: dateTo,
    locationId,
    ...getKeyFilter(dimension, row.key),
  }
}

function getKeyFilter(
  dimension: SpendingDimension,
  key: string | null
): JobFilters {
  if (key === null) return { hasEquipment: false }
  switch (dimension) {
    case "service":
      return { categoryGroup: key as CategoryGroup }
    case "location":
      return { locationId: key }
    case "vendor":
      return { vendorId: key }
    case "equipment":
      return { equipmentId: key }
    case "planning":
      return { isPlanned: key === "planned" }
  }
}
