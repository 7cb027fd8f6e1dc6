import { applyLanguage } from "locales/i18n"
import { uses24HourClock } from "react-native-localize"
import {
  formatDate,
  formatDateTime,
  formatDay,
  formatTimeRange,
  formatWindow,
} from "utils/dateFormat"

const NEW_YORK = "America/New_York"

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-08T17:00Z") })
})

afterEach(() => {
  jest.useRealTimers()
  applyLanguage("en")
  uses24HourClock.mockReturnValue(false)
})

test("a date-only value is not shifted", () => {
  expect(formatDate("2027-11-01", "long")).toBe("November 1, 2027")
})

test("dates follow the app's language", () => {
  applyLanguage("es")

  expect(formatDate("2027-11-01", "long")).toBe("1 de noviembre de 2027")
})

test.each([
  ["2027-01-07", "Yesterday"],
  ["2027-01-08", "Today"],
  ["2027-01-12", "Tue, Jan 12"],
  ["2026-10-19", "Oct 19, 2026"],
])("the day %s is formatted as %s", (date, expected) => {
  expect(formatDay(date, NEW_YORK)).toBe(expected)
})

test.each([
  ["Pacific/Auckland", "Today, 7:00 PM"],
  [NEW_YORK, "Tomorrow, 1:00 AM"],
])("an instant is formatted in the time zone %s", (timeZone, expected) => {
  expect(formatDateTime("2027-01-09T06:00Z", timeZone)).toBe(expected)
})

test.each([
  ["2027-01-09T12:00Z", "2027-01-09T15:00Z", "Tomorrow, 7 – 10 AM"],
  ["2027-01-09T14:00Z", "2027-01-09T17:00Z", "Tomorrow, 9 AM – 12 PM"],
  ["2027-01-09T02:00Z", "2027-01-09T05:00Z", "Today, 9 PM – midnight"],
  [
    "2027-01-09T04:00Z",
    "2027-01-15T10:00Z",
    "Today, 11:00 PM – Fri, Jan 15, 5:00 AM",
  ],
])("the window from %s to %s is formatted as %s", (start, end, expected) => {
  expect(formatWindow({ start, end }, NEW_YORK)).toBe(expected)
})

test("a range keeps minutes that are not zero", () => {
  const window = { start: "2027-01-08T20:30Z", end: "2027-01-08T23:00Z" }

  expect(formatTimeRange(window, NEW_YORK)).toBe("3:30 – 6 PM")
})

test.each(["en", "es"])("times in %s follow a 24-hour clock", (language) => {
  applyLanguage(language)
  uses24HourClock.mockReturnValue(true)
  const window = { start: "2027-01-08T18:00Z", end: "2027-01-08T21:00Z" }

  expect(formatTimeRange(window, NEW_YORK)).toBe("13:00 – 16:00")
})
