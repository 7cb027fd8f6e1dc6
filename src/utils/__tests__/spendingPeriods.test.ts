import { formatMonthRange, getPeriodRange } from "../spendingPeriods"

test.each([
  ["last6Months", "2026-10-01", "2027-03-31"],
  ["last12Months", "2026-04-01", "2027-03-31"],
  ["thisYear", "2027-01-01", "2027-03-31"],
  ["lastYear", "2026-01-01", "2026-12-31"],
  ["lastMonth", "2027-02-01", "2027-02-28"],
] as const)("%s covers whole months", (period, from, to) => {
  expect(getPeriodRange(period, "2027-03-31")).toEqual({ from, to })
})

test.each([
  ["2026-12-01", "2026-12-31", "Dec 2026"],
  ["2026-07-01", "2026-12-31", "Jul – Dec 2026"],
  ["2026-08-01", "2027-01-31", "Aug 2026 – Jan 2027"],
])("the range from %s to %s is formatted as %s", (from, to, expected) => {
  expect(formatMonthRange({ from, to })).toBe(expected)
})
