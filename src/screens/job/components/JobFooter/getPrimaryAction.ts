import type { JobDetail } from "services/api/jobs"
import type { JobTab } from "../../routes"

/** In order of priority, each with the tab that shows its subject. */
const FOOTER_ACTIONS = [
  { action: "assign_vendor", tab: "quote" },
  { action: "approve_quote", tab: "quote" },
  { action: "confirm_completion", tab: "schedule" },
  { action: "confirm_slot", tab: "schedule" },
  { action: "report_missed_visit", tab: "schedule" },
  { action: "approve_invoice", tab: "invoice" },
  { action: "pay_invoice", tab: "invoice" },
  { action: "record_payment", tab: "invoice" },
] as const

type FooterAction = (typeof FOOTER_ACTIONS)[number]["action"]

/** Several actions can be allowed at once, so the user's context picks one. */
export function getPrimaryAction(
  allowedActions: JobDetail["allowedActions"],
  { tab, hasSelectedSlot }: { tab: JobTab; hasSelectedSlot: boolean }
): FooterAction | undefined {
  if (
    tab === "schedule" &&
    hasSelectedSlot &&
    allowedActions.includes("confirm_slot")
  )
    return "confirm_slot"

  const candidates = FOOTER_ACTIONS.filter(({ action }) =>
    allowedActions.includes(action)
  )
  return (
    candidates.find((candidate) => candidate.tab === tab) ?? candidates[0]
  )?.action
}
