import i18n from "locales/i18n"
import type { InspectionSummary } from "services/api/inspections"
import type { Tone } from "styles/theme"

export const INSPECTION_TONES = {
  up_to_date: "success",
  due_soon: "warning",
  overdue: "accent",
  no_record: "neutral",
  not_applicable: "neutral",
} as const

/** Describes the totals of `summaries`. */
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
