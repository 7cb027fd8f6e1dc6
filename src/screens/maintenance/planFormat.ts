import i18n from "locales/i18n"
import type { Plan } from "services/api/plans"
import type { TextColor } from "styles/theme"
import { formatDate } from "utils/dateFormat"
import { capitalizeFirstLetter } from "utils/text"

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
  return { text, color: "primary" }
}
