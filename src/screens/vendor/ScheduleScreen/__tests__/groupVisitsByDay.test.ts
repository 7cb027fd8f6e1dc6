import { groupVisitsByDay } from "../groupVisitsByDay"

const NOW = new Date("2027-01-11T17:00:00Z")

function buildVisit(start, end) {
  return { start, end, timezone: "America/New_York" }
}

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.useRealTimers())

test("visits are grouped by the location's day", () => {
  const lateTonight = buildVisit("2027-01-12T04:00:00Z", "2027-01-12T07:00:00Z")
  const tomorrow = buildVisit("2027-01-12T14:00:00Z", "2027-01-12T17:00:00Z")

  expect(groupVisitsByDay([lateTonight, tomorrow], NOW)).toEqual([
    "Today",
    lateTonight,
    "Tomorrow",
    tomorrow,
  ])
})

test("a multi-day visit in progress is grouped under today", () => {
  const week = buildVisit("2027-01-09T04:00:00Z", "2027-01-15T10:00:00Z")
  const overdue = buildVisit("2027-01-10T14:00:00Z", "2027-01-10T17:00:00Z")

  expect(groupVisitsByDay([week, overdue], NOW)).toEqual([
    "Yesterday",
    overdue,
    "Today",
    week,
  ])
})
