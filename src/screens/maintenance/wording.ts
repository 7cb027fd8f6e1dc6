import i18n from "locales/i18n"
import type { InspectionSummary } from "services/api/inspections"
import type { Plan } from "services/api/plans"
import type { Recommendation } from "services/api/recommendations"
import type { TextColor, Tone } from "styles/theme"
import { formatDate } from "utils/dateFormat"
import { formatRoundedMoney } from "utils/numberFormat"
import { capitalizeFirstLetter, joinDetails } from "utils/text"

export const PRIORITY_TONES = {
  high: "accent",
  medium: "warning",
  low: "neutral",
} as const

export const INSPECTION_TONES = {
  up_to_date: "success",
  due_soon: "warning",
  overdue: "accent",
  no_record: "neutral",
  not_applicable: "neutral",
} as const

/** "About $480 · every 90 days". */
export function describeTerms({
  estCost,
  currency,
  everyDays,
}: Recommendation): string {
  return joinDetails([
    estCost === null
      ? i18n.t("maintenance:recommendation.noCost")
      : i18n.t("maintenance:recommendation.cost", {
          amount: formatRoundedMoney(estCost, currency),
        }),
    everyDays
      ? i18n.t("maintenance:interval", { days: everyDays })
      : i18n.t("maintenance:recommendation.oneVisit"),
  ])
}

/** "Every 90 days". */
export function formatInterval(days: number): string {
  return capitalizeFirstLetter(i18n.t("maintenance:interval", { days }))
}

export function describePlanStatus(plan: Plan): {
  text: string
  color: TextColor
} {
  if (plan.isArchived)
    return { text: i18n.t("maintenance:plan.stopped"), color: "secondary" }
  if (!plan.active)
    return { text: i18n.t("maintenance:plan.paused"), color: "warning" }
  const date = formatDate(plan.nextDue)
  const text = plan.openJobDueDate
    ? i18n.t("maintenance:plan.dueThen", {
        firstDate: formatDate(plan.openJobDueDate, "monthDay"),
        date,
      })
    : i18n.t("maintenance:plan.nextDueOn", { date })
  return { text, color: "info" }
}

/** Adds up the records of one or more locations. */
export function describeInspections(summaries: readonly InspectionSummary[]): {
  text: string
  tone: Tone
} {
  function sumCounts(key: "requiredCount" | "upToDateCount" | "overdueCount") {
    return summaries.reduce((total, summary) => total + summary[key], 0)
  }
  const upToDateCount = sumCounts("upToDateCount")
  const requiredCount = sumCounts("requiredCount")
  const text = i18n.t("maintenance:inspection.summary", {
    upToDateCount,
    requiredCount,
  })
  if (upToDateCount === requiredCount) return { text, tone: "success" }
  return { text, tone: sumCounts("overdueCount") > 0 ? "warning" : "neutral" }
}
