import { isBefore } from "date-fns/isBefore"
import { useArrivalEstimate } from "hooks/useArrivalEstimate"
import { useNow } from "hooks/useNow"
import { useTranslation } from "react-i18next"
import type { Visit } from "services/api/jobs"
import { useVisitProgress } from "services/outbox/visitProgress"
import type { TonedText } from "styles/theme"
import { formatDate, formatTime } from "utils/dateFormat"
import { getToday, getZonedDate } from "utils/dates"
import { joinDetails } from "utils/text"

/** Describes the live state of `visit`. An ordinary booked visit has none. */
export function useVisitStatus(visit: Visit): TonedText | undefined {
  const { t } = useTranslation("schedule")
  const now = useNow()
  const { timezone } = visit
  const estimate = useArrivalEstimate(visit.expectedArrivalAt, timezone)
  const getProgress = useVisitProgress()
  const { state, startedAt } = getProgress(visit)

  if (state === "rejected")
    return { text: t("status.reportRejected"), tone: "accent" }
  if (state === "reportSaved")
    return { text: t("status.reportSaved"), tone: "warning" }
  if (state === "finished") {
    return visit.isWorkFinished === false
      ? { text: t("status.needsReturn"), tone: "neutral" }
      : { text: t("status.done"), tone: "neutral" }
  }
  if (startedAt) {
    const date = getZonedDate(startedAt, timezone)
    const text =
      date === getToday(timezone)
        ? t("status.onSite", { time: formatTime(startedAt, timezone) })
        : t("status.onSiteSinceDay", { date: formatDate(date, "monthDay") })
    return { text, tone: "success" }
  }
  if (estimate) {
    return {
      text: joinDetails([estimate.title, estimate.detail]),
      tone: estimate.isLate ? "warning" : "info",
    }
  }
  if (isBefore(visit.end, now))
    return { text: t("status.overdue"), tone: "warning" }
  if (visit.urgency === "emergency")
    return { text: t("status.emergency"), tone: "accent" }
  if (visit.returnVisitNote)
    return { text: t("status.returnVisit"), tone: "info" }
  return undefined
}
