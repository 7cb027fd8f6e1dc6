import { endOfMonth } from "date-fns/endOfMonth"
import { formatISO } from "date-fns/formatISO"
import { parseISO } from "date-fns/parseISO"
import { startOfMonth } from "date-fns/startOfMonth"
import { subMonths } from "date-fns/subMonths"
import { formatDate } from "utils/dateFormat"
import type { DateRange } from "utils/dates"
import { capitalizeFirstLetter } from "utils/text"

export const SPENDING_PERIODS = [
  "last6Months",
  "last12Months",
  "thisYear",
  "lastYear",
  "lastMonth",
] as const

export type SpendingPeriod = (typeof SPENDING_PERIODS)[number]

/** Returns `monthCount` whole months, the last of which holds `lastDate`. */
export function getMonthRange(lastDate: Date, monthCount = 1): DateRange {
  const firstDay = startOfMonth(subMonths(lastDate, monthCount - 1))
  return {
    from: formatISO(firstDay, { representation: "date" }),
    to: formatISO(endOfMonth(lastDate), { representation: "date" }),
  }
}

export function getPeriodRange(
  period: SpendingPeriod,
  today: string
): DateRange {
  const date = parseISO(today)
  const monthNumber = date.getMonth() + 1
  switch (period) {
    case "last6Months":
      return getMonthRange(date, 6)
    case "last12Months":
      return getMonthRange(date, 12)
    case "thisYear":
      return getMonthRange(date, monthNumber)
    case "lastYear":
      return getMonthRange(subMonths(date, monthNumber), 12)
    case "lastMonth":
      return getMonthRange(subMonths(date, 1))
  }
}

/** "Dec 2026", "Jul – Dec 2026" or "Aug 2026 – Jan 2027". */
export function formatMonthRange({ from, to }: DateRange): string {
  const lastMonth = formatDate(to, "monthYear")
  if (formatDate(from, "monthYear") === lastMonth) {
    return capitalizeFirstLetter(lastMonth)
  }
  const isOneYear = parseISO(from).getFullYear() === parseISO(to).getFullYear()
  const firstMonth = formatDate(from, isOneYear ? "month" : "monthYear")
  return capitalizeFirstLetter(`${firstMonth} – ${lastMonth}`)
}
