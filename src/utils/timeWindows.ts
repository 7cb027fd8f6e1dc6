import { millisecondsInDay } from "date-fns/constants"
import { createInstant, type TimeWindow } from "./dates"

const WINDOW_HOURS = 3

/** Includes overnight windows, because hoods are cleaned after closing. */
const START_HOURS = [1, 4, 7, 9, 12, 15, 18, 21, 23]

export function createWindow(
  date: string,
  hour: number,
  timeZone: string
): TimeWindow {
  return {
    start: createInstant({ date, hour }, timeZone),
    end: createInstant({ date, hour: hour + WINDOW_HOURS }, timeZone),
  }
}

/** Returns the selectable windows of `date` that have not ended by `now`. */
export function listOpenWindows(
  date: string,
  timeZone: string,
  now: Date = new Date()
): TimeWindow[] {
  return START_HOURS.map((hour) => createWindow(date, hour, timeZone)).filter(
    ({ end }) => new Date(end) > now
  )
}

/** Compares instants, since the server and the app write ISO strings differently. */
export function isSameWindow(first: TimeWindow, second: TimeWindow): boolean {
  return (
    Date.parse(first.start) === Date.parse(second.start) &&
    Date.parse(first.end) === Date.parse(second.end)
  )
}

export function isMultiDay({ start, end }: TimeWindow): boolean {
  return Date.parse(end) - Date.parse(start) >= millisecondsInDay
}
