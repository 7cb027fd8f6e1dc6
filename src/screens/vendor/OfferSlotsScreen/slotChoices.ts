import { isFuture } from "date-fns/isFuture"
import type { JobDetail } from "services/api/jobs"
import { addDaysToDate, getToday, type TimeWindow } from "utils/dates"
import { createWindow, isSameWindow } from "utils/timeWindows"

export const MAX_SLOT_COUNT = 5

const SUGGESTION_COUNT = 4
/** Outside a kitchen's peak hours, and within the standard rate's hours. */
const SUGGESTED_START_HOURS = [7, 15]
const SUGGESTED_DAY_OFFSETS = [0, 1, 2]

export type SlotChoice = TimeWindow & {
  isPreferred: boolean
  isSelected: boolean
}

function wasOffered(window: TimeWindow, appointments: TimeWindow[]): boolean {
  return appointments.some((appointment) => isSameWindow(appointment, window))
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
        !wasOffered(window, appointments) &&
        index < MAX_SLOT_COUNT
      return { ...window, isPreferred: true, isSelected }
    })
  return offeredSlots.reduce(
    (choices, slot) => setSlotChoice(choices, slot, true),
    preferredChoices
  )
}

/** Appends the next off-peak windows, unselected, unless one of `choices` is selected. */
export function addSuggestions(
  choices: SlotChoice[],
  { appointments, location }: Pick<JobDetail, "appointments" | "location">
): SlotChoice[] {
  if (choices.some((choice) => choice.isSelected)) return choices
  const timeZone = location.timezone
  const today = getToday(timeZone)
  return SUGGESTED_DAY_OFFSETS.flatMap((dayOffset) =>
    SUGGESTED_START_HOURS.map((hour) =>
      createWindow(addDaysToDate(today, dayOffset), hour, timeZone)
    )
  )
    .filter(
      (window) => isFuture(window.start) && !wasOffered(window, appointments)
    )
    .slice(0, SUGGESTION_COUNT)
    .reduce((result, window) => setSlotChoice(result, window, false), choices)
}
