import type { UnsentReport } from "hooks/useUnsentReports"
import i18n from "locales/i18n"
import { formatDate, formatTime, formatTimeRange } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { joinDetails } from "utils/text"

/** Names the date, since "Today" would mislead whoever reads a shared report. */
export function formatReportTime({
  startedAt,
  finishedAt,
  display: { timeZone },
}: UnsentReport): string {
  const start = startedAt ?? finishedAt
  if (!start) return ""
  return joinDetails([
    formatDate(getZonedDate(start, timeZone), "weekdayMonthDay"),
    startedAt && finishedAt
      ? formatTimeRange({ start, end: finishedAt }, timeZone)
      : formatTime(start, timeZone),
  ])
}

export function describeOutcome({ values, finishedAt }: UnsentReport): string {
  if (!values) return i18n.t("visitReports:outcome.started")
  if (!finishedAt) return i18n.t("visitReports:outcome.draft")
  if (values.isWorkFinished) return i18n.t("visitReports:outcome.finished")
  if (!values.partsExpectedOn) return i18n.t("visitReports:outcome.return")
  const date = formatDate(values.partsExpectedOn, "weekdayMonthDay")
  return i18n.t("visitReports:outcome.parts", { date })
}

export function buildSharedText(report: UnsentReport): string {
  const { jobNumber, title, locationName } = report.display
  return [
    i18n.t("visitReports:shareTitle", { jobNumber }),
    joinDetails([title, locationName]),
    formatReportTime(report),
    describeOutcome(report),
    report.values?.note,
    report.rejection &&
      i18n.t("messaging:notSent", { reason: report.rejection.reason }),
  ]
    .filter(Boolean)
    .join("\n")
}
