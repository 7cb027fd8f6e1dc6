import { addMinutes } from "date-fns/addMinutes"
import i18n from "locales/i18n"
import { getTimeZone } from "react-native-localize"
import { formatDateTime, formatTime } from "utils/dateFormat"
import { addDaysToDate, createInstant, getZonedDate } from "utils/dates"
import { formatDuration } from "utils/durationFormat"

const PRESET_DELAY_MINUTES = [15, 60, 180]
const MORNING_HOUR = 9
const HOURS = [6, 8, 10, 12, 14, 16, 18, 20, 22]

/** `value` is an ISO 8601 time. */
type TimeOption = { value: string; label: string }

export function listPresetOptions(now: Date): TimeOption[] {
  const timeZone = getTimeZone()
  const date = addDaysToDate(getZonedDate(now, timeZone), 1)
  const nextMorning = createInstant({ date, hour: MORNING_HOUR }, timeZone)
  return [
    ...PRESET_DELAY_MINUTES.map((minutes) => ({
      value: addMinutes(now, minutes).toISOString(),
      label: i18n.t("dispatch:followUp.delay", {
        duration: formatDuration(minutes),
      }),
    })),
    { value: nextMorning, label: formatDateTime(nextMorning, timeZone) },
  ]
}

/** Returns the selectable times of `date` that are after `now`. */
export function listHourOptions(date: string, now: Date): TimeOption[] {
  const timeZone = getTimeZone()
  return HOURS.map((hour) => createInstant({ date, hour }, timeZone))
    .filter((value) => new Date(value) > now)
    .map((value) => ({ value, label: formatTime(value, timeZone) }))
}
