import { createInstant } from "utils/dates"
import { buildLane, buildTimeAxis } from "../buildLanes"
import { addVisitDates, getWeekStart } from "../visitPeriods"

const DATE = "2027-01-12"
const NEW_YORK = "America/New_York"

function getInstant(hour, timeZone = NEW_YORK) {
  return createInstant({ date: DATE, hour }, timeZone)
}

function buildVisit(startHour, endHour, fields = {}) {
  const visit = { timezone: NEW_YORK, finishedAt: null, ...fields }
  const start = getInstant(startHour, visit.timezone)
  const end = getInstant(endHour, visit.timezone)
  return addVisitDates(
    { ...visit, start, end } as never,
    new Date(getInstant(12))
  )
}

function buildDayLane(visits, date = DATE) {
  return buildLane(visits, buildTimeAxis(visits, date, NEW_YORK))
}

test("a Sunday belongs to the week of the Monday before it", () => {
  expect(getWeekStart("2027-01-17")).toBe("2027-01-11")
})

test("a visit until midnight is on one date", () => {
  expect(buildVisit(21, 24).dates).toEqual({ from: DATE, to: DATE })
})

test("a visit started days early moves to the date of its start", () => {
  const visit = buildVisit(81, 84, { startedAt: getInstant(11) })

  expect(visit.dates).toEqual({ from: DATE, to: DATE })
})

test("a daytime visit is positioned on the workday", () => {
  expect(buildDayLane([buildVisit(13, 16)]).blocks).toMatchObject([
    { offset: 0.5, width: 0.25 },
  ])
})

test("an overnight visit continues at the start of the next day", () => {
  expect(buildDayLane([buildVisit(23, 27)], "2027-01-13").blocks).toMatchObject(
    [{ offset: 0, width: 0.125 }]
  )
})

test("overlapping visits get separate rows and a warning", () => {
  expect(buildDayLane([buildVisit(7, 10), buildVisit(9, 12)])).toMatchObject({
    rowCount: 2,
    isDoubleBooked: true,
  })
})

test("consecutive visits share a row", () => {
  expect(buildDayLane([buildVisit(9, 12), buildVisit(12, 15)])).toMatchObject({
    rowCount: 1,
    isDoubleBooked: false,
  })
})

test("visits in different time zones overlap by their instants", () => {
  const chicagoVisit = buildVisit(9, 12, { timezone: "America/Chicago" })

  expect(buildDayLane([chicagoVisit, buildVisit(12, 15)]).isDoubleBooked).toBe(
    true
  )
})

test("a span of several nights does not double-book the days between", () => {
  const visits = [buildVisit(23, 101), buildVisit(33, 36)]

  expect(buildDayLane(visits, "2027-01-13").isDoubleBooked).toBe(false)
})

test("a visit that runs over overlaps the next one", () => {
  const runningVisit = buildVisit(7, 10, { startedAt: getInstant(7) })

  expect(buildDayLane([runningVisit, buildVisit(11, 14)]).isDoubleBooked).toBe(
    true
  )
})
