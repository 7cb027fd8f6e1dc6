import { addHours } from "date-fns/addHours"
import { isFuture } from "date-fns/isFuture"
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes"
import type { JobDetail } from "services/api/jobs"
import { addDaysToDate, getToday, type TimeWindow } from "utils/dates"
import { createWindow, isSameWindow } from "utils/timeWindows"

export const MAX_SLOT_COUNT = 5

const SUGGESTION_COUNT = 4
/** Outside a kitchen's peak hours, and within the standard rate's hours. */
const SUGGESTED_START_HOURS = [7, 15]
const SUGGESTED_DAY_OFFSETS = [0, 1, 2]
/** The start and end of each window, in hours from the next quarter hour. */
const EMERGENCY_WINDOW_HOURS = [
  [0, 1],
  [1, 2],
  [2, 4],
] as const

export type SlotChoice = TimeWindow & {
  isPreferred: boolean
  isSelected: boolean
}

function includesWindow(windows: TimeWindow[], window: TimeWindow): boolean {
  return windows.some((other) => isSameWindow(other, window))
}

/** Returns the rest of a window that is under way, since an offer can't start in the past. */
export function trimElapsedTime({ start, end }: TimeWindow): TimeWindow {
  const now = roundToNearestMinutes(new Date(), {
    nearestTo: 5,
    roundingMethod: "floor",
  })
  const isUnderWay = new Date(start) < now && isFuture(end)
  return { start: isUnderWay ? now.toISOString() : start, end }
}

/** Adds `window` to `choices` if it is absent, and sets its `isSelected`. */
export function setSlotChoice(
  choices: readonly SlotChoice[],
  window: TimeWindow,
  isSelected: boolean
): SlotChoice[] {
  const existingChoice = choices.find((choice) => isSameWindow(choice, window))
  const { start, end } = window
  return [
    ...choices.filter((choice) => choice !== existingChoice),
    { start, end, isPreferred: false, ...existingChoice, isSelected },
  ].sort((first, second) => Date.parse(first.start) - Date.parse(second.start))
}

/** Selects the offered `appointments`, or else the `preferredWindows` not yet offered. */
export function getInitialChoices({
  appointments,
  preferredWindows,
}: Pick<JobDetail, "appointments" | "preferredWindows">): SlotChoice[] {
  const offeredSlots = appointments.filter(({ stage }) => stage === "offered")
  const preferredChoices = preferredWindows
    .filter((window) => isFuture(window.end))
    .map((window, index) => {
      const isSelected =
        offeredSlots.length === 0 &&
        !includesWindow(appointments, window) &&
        index < MAX_SLOT_COUNT
      return { ...trimElapsedTime(window), isPreferred: true, isSelected }
    })
  return offeredSlots.reduce(
    (choices, slot) => setSlotChoice(choices, trimElapsedTime(slot), true),
    preferredChoices
  )
}

function listEmergencyWindows(): TimeWindow[] {
  const arrival = roundToNearestMinutes(new Date(), {
    nearestTo: 15,
    roundingMethod: "ceil",
  })
  return EMERGENCY_WINDOW_HOURS.map(([startHours, endHours]) => ({
    start: addHours(arrival, startHours).toISOString(),
    end: addHours(arrival, endHours).toISOString(),
  }))
}

function listOffPeakWindows(timeZone: string): TimeWindow[] {
  const today = getToday(timeZone)
  return SUGGESTED_DAY_OFFSETS.flatMap((dayOffset) =>
    SUGGESTED_START_HOURS.map((hour) =>
      createWindow(addDaysToDate(today, dayOffset), hour, timeZone)
    )
  ).filter((window) => isFuture(window.start))
}

/**
 * Adds unselected windows to `choices`. An emergency always gets the next hours,
 * and another job gets off-peak windows unless one of `choices` is selected.
 */
export function addSuggestions(
  choices: SlotChoice[],
  {
    appointments,
    location,
    urgency,
  }: Pick<JobDetail, "appointments" | "location" | "urgency">
): SlotChoice[] {
  const isEmergency = urgency === "emergency"
  if (!isEmergency && choices.some((choice) => choice.isSelected))
    return choices
  return [
    ...(isEmergency ? listEmergencyWindows() : []),
    ...listOffPeakWindows(location.timezone),
  ]
    .filter((window) => !includesWindow([...appointments, ...choices], window))
    .slice(0, SUGGESTION_COUNT)
    .reduce((result, window) => setSlotChoice(result, window, false), choices)
}
