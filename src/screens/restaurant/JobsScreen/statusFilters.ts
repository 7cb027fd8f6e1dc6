import type { JobFilters } from "services/api/jobs"

/** The options of the status filter. Each covers the steps of one stage. */
export const FILTERS_BY_STATUS = {
  vendor: { nextStep: ["assign_vendor", "accept_assignment"] },
  quote: { nextStep: ["submit_quote"] },
  quoteApproval: { nextStep: ["approve_quote", "approve_change_order"] },
  scheduling: { nextStep: ["propose_slots", "confirm_slot"] },
  visit: { nextStep: ["start_visit", "finish_visit"] },
  finished: { nextStep: ["confirm_completion", "submit_invoice"] },
  invoiceApproval: { nextStep: ["approve_invoice"] },
  disputed: { nextStep: ["revise_invoice"] },
  payment: { nextStep: ["pay_invoice"] },
  paid: { status: ["paid"] },
  cancelled: { status: ["cancelled"] },
} satisfies Record<string, JobFilters>

export type StatusFilter = keyof typeof FILTERS_BY_STATUS

export const STATUSES_BY_SEGMENT = {
  current: [
    "vendor",
    "quote",
    "quoteApproval",
    "scheduling",
    "visit",
    "finished",
    "invoiceApproval",
    "disputed",
    "payment",
  ],
  past: ["paid", "cancelled"],
} satisfies Record<string, StatusFilter[]>
