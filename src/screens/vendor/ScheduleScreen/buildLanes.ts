import { addDaysToDate, createInstant } from "utils/dates"
import { isMultiDay } from "utils/timeWindows"
import type { DatedVisit } from "./visitPeriods"

const WORKDAY_START_HOUR = 7
const WORKDAY_END_HOUR = 19

/** Milliseconds since the epoch. */
type Interval = { start: number; end: number }

type TimeAxis = Interval & { date: string }

type LaneBlock = {
  visit: DatedVisit
  /** Fractions of the axis. */
  offset: number
  width: number
  /** Visits that overlap are in different rows. */
  rowIndex: number
}

export type Lane = {
  blocks: LaneBlock[]
  rowCount: number
  isDoubleBooked: boolean
}

function getTimestamp(date: string, hour: number, timeZone: string): number {
  return Date.parse(createInstant({ date, hour }, timeZone))
}

/** Returns the part of `period` that is on `date` at the visit's location. */
function clipToDate({ period, timezone }: DatedVisit, date: string): Interval {
  return {
    start: Math.max(Date.parse(period.start), getTimestamp(date, 0, timezone)),
    end: Math.min(
      Date.parse(period.end),
      getTimestamp(addDaysToDate(date, 1), 0, timezone)
    ),
  }
}

/** Returns the time zone of most of `visits`. */
export function findMainTimeZone(
  visits: readonly DatedVisit[]
): string | undefined {
  const counts = new Map<string, number>()
  for (const { timezone } of visits) {
    counts.set(timezone, (counts.get(timezone) ?? 0) + 1)
  }
  return [...counts].sort((first, second) => second[1] - first[1])[0]?.[0]
}

/** Spans the workday in `timeZone`, or the whole day if a visit is outside it. */
export function buildTimeAxis(
  visits: readonly DatedVisit[],
  date: string,
  timeZone: string
): TimeAxis {
  const intervals = visits.map((visit) => clipToDate(visit, date))
  const firstStart = Math.min(...intervals.map(({ start }) => start))
  const lastEnd = Math.max(...intervals.map(({ end }) => end))
  const start = getTimestamp(date, WORKDAY_START_HOUR, timeZone)
  const end = getTimestamp(date, WORKDAY_END_HOUR, timeZone)
  if (firstStart >= start && lastEnd <= end) return { date, start, end }

  return {
    date,
    start: Math.min(firstStart, getTimestamp(date, 0, timeZone)),
    end: Math.max(lastEnd, getTimestamp(addDaysToDate(date, 1), 0, timeZone)),
  }
}

/** As on the server, a finished visit or a span of several nights blocks no other. */
function hasOverlap(sortedVisits: readonly DatedVisit[]): boolean {
  const periods = sortedVisits
    .filter((visit) => !visit.finishedAt && !isMultiDay(visit))
    .map((visit) => visit.period)
  return periods.some((period, index) => {
    const nextPeriod = periods[index + 1]
    return nextPeriod && Date.parse(nextPeriod.start) < Date.parse(period.end)
  })
}

/** Positions one technician's `sortedVisits`, earliest first, on `axis`. */
export function buildLane(
  sortedVisits: readonly DatedVisit[],
  axis: TimeAxis
): Lane {
  const axisLength = axis.end - axis.start
  const rowEnds: number[] = []
  const blocks = sortedVisits.map((visit) => {
    const { start, end } = clipToDate(visit, axis.date)
    const freeRowIndex = rowEnds.findIndex((rowEnd) => rowEnd <= start)
    const rowIndex = freeRowIndex === -1 ? rowEnds.length : freeRowIndex
    rowEnds[rowIndex] = end
    return {
      visit,
      offset: (start - axis.start) / axisLength,
      width: (end - start) / axisLength,
      rowIndex,
    }
  })
  return {
    blocks,
    rowCount: rowEnds.length,
    isDoubleBooked: hasOverlap(sortedVisits),
  }
}
