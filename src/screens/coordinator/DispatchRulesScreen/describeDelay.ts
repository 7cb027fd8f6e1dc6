import { minutesInDay } from "date-fns/constants"
import i18n from "locales/i18n"
import { formatApproximateDuration, formatDuration } from "utils/durationFormat"

export function describeDelay(delayMinutes: number | null): string {
  if (delayMinutes === null) return i18n.t("dispatch:rules.never")
  if (delayMinutes === 0) return i18n.t("dispatch:rules.immediately")
  const duration =
    delayMinutes % minutesInDay === 0
      ? formatApproximateDuration(delayMinutes)
      : formatDuration(delayMinutes)
  return i18n.t("dispatch:rules.delayed", { duration })
}
