import { isFuture } from "date-fns/isFuture"
import type { JobDetail } from "services/api/jobs"
import type { TimeWindow } from "utils/dates"
import { isSameWindow } from "utils/timeWindows"

export const MAX_SLOT_COUNT = 5

export type SlotChoice = TimeWindow & {
  isPreferred: boolean
  isSelected: boolean
}

/** Adds `window` to `choices` unless it is there, and sets its selection. */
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

/** Starts from the times on offer, else from the preferred windows not yet tried. */
export function getInitialChoices({
  appointments,
  preferredWindows,
}: Pick<JobDetail, "appointments" | "preferredWindows">): SlotChoice[] {
  const offeredSlots = appointments.filter(({ stage }) => stage === "offered")
  const preferredChoices = preferredWindows
    .filter((window) => isFuture(window.end))
    .map((window, index) => {
      const wasOffered = appointments.some((slot) => isSameWindow(slot, window))
      const isSelected =
        offeredSlots.length === 0 && !wasOffered && index < MAX_SLOT_COUNT
      return { ...window, isPreferred: true, isSelected }
    })
  return offeredSlots.reduce(
    (choices, slot) => setSlotChoice(choices, slot, true),
    preferredChoices
  )
}
