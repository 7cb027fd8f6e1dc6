import { formatDuration, formatTimeAgo } from "utils/durationFormat"

test.each([
  [42, "42 min"],
  [240, "4 h"],
  [170, "2 h 50 min"],
  [-3, "0 min"],
])("%i minutes are formatted as %s", (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected)
})

test.each([
  ["2027-01-08T11:59:30Z", "just now"],
  ["2027-01-08T09:10Z", "2 h ago"],
  ["2027-01-07T11:00Z", "1 day ago"],
  ["2026-11-24T12:00Z", "45 days ago"],
  ["2026-08-01T12:00Z", "5 months ago"],
  ["2018-12-01T12:00Z", "8 years ago"],
])("the time since %s is formatted as %s", (instant, expected) => {
  expect(formatTimeAgo(instant, new Date("2027-01-08T12:00Z"))).toBe(expected)
})
