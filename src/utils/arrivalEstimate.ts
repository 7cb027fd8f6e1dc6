import i18n from "locales/i18n"
import { formatDate, formatTime } from "./dateFormat"
import { getToday, getZonedDate } from "./dates"
import { getFirstName } from "./text"

export type ArrivalEstimate = {
  isLate: boolean
  /** "On the way" or "Running late". */
  title: string
  /** "Arrives about 11:20 PM" or "Was expected at 11:20 PM". */
  detail: string
  /** "11:20 PM" */
  time: string
  tone: "success" | "warning"
}

export function isEstimateLate(expectedArrivalAt: string): boolean {
  return Date.parse(expectedArrivalAt) < Date.now()
}

/** Describes `expectedArrivalAt` at the current time. A component uses `useArrivalEstimate`. */
export function describeArrivalEstimate(
  expectedArrivalAt: string,
  timeZone: string
): ArrivalEstimate {
  const time = formatTime(expectedArrivalAt, timeZone)
  if (!isEstimateLate(expectedArrivalAt)) {
    return {
      isLate: false,
      title: i18n.t("arrival:ahead.title"),
      detail: i18n.t("arrival:ahead.detail", { time }),
      time,
      tone: "success",
    }
  }

  const date = getZonedDate(expectedArrivalAt, timeZone)
  return {
    isLate: true,
    title: i18n.t("arrival:late.title"),
    detail:
      date === getToday(timeZone)
        ? i18n.t("arrival:late.detail", { time })
        : i18n.t("arrival:late.datedDetail", {
            date: formatDate(date, "monthDay"),
            time,
          }),
    time,
    tone: "warning",
  }
}

/** "Marcus is on the way", or "On the way" without `technicianName`. */
export function formatArrivalTitle(
  estimate: ArrivalEstimate,
  technicianName: string | null
): string {
  if (!technicianName) return estimate.title
  const key = estimate.isLate ? "arrival:late.named" : "arrival:ahead.named"
  return i18n.t(key, { name: getFirstName(technicianName) })
}
