import type { JobDetail } from "services/api/jobs"

/** An allowed action, split where its wording or its next screen differs. */
export type VendorActionName =
  | "accept"
  | "sendCallOut"
  | "writeQuote"
  | "reviseQuote"
  | "writeChangeOrder"
  | "offerSlots"
  | "offerOtherSlots"
  | "startVisit"
  | "startReturn"
  | "finishVisit"
  | "writeInvoice"
  | "reviseInvoice"
  | "reject"

type ActionPair = readonly [VendorActionName, VendorActionName?]

/** Primary actions in order of priority, each with the action shown beside it. */
const FOOTER_PAIRS: readonly ActionPair[] = [
  ["accept", "reject"],
  ["sendCallOut", "writeQuote"],
  ["writeQuote", "offerSlots"],
  ["finishVisit", "writeChangeOrder"],
  ["startVisit"],
  ["offerSlots", "startReturn"],
  ["writeInvoice"],
  ["reviseInvoice"],
]

function getQuoteAction({ quotes }: JobDetail): VendorActionName {
  const statuses = quotes.map((quote) => quote.status)
  if (statuses.includes("approved")) return "writeChangeOrder"
  return statuses.includes("pending") ? "reviseQuote" : "writeQuote"
}

export function listVendorActions(job: JobDetail): VendorActionName[] {
  const stages = job.appointments.map((appointment) => appointment.stage)
  const isBooked = stages.includes("booked")
  const hasTimes = isBooked || stages.includes("offered")
  const candidates = [
    ["accept_assignment", "accept"],
    ["start_visit", isBooked ? "startVisit" : "startReturn"],
    ["finish_visit", "finishVisit"],
    ["submit_quote", job.canSendCallOut ? "sendCallOut" : null],
    ["submit_quote", getQuoteAction(job)],
    ["propose_slots", hasTimes ? "offerOtherSlots" : "offerSlots"],
    ["submit_invoice", job.invoices[0] ? "reviseInvoice" : "writeInvoice"],
    ["reject_assignment", "reject"],
  ] as const
  return candidates.flatMap(([action, name]) =>
    name && job.allowedActions.includes(action) ? [name] : []
  )
}

/** Returns the footer's primary and secondary action. The menu has them all. */
export function getFooterActions(job: JobDetail): VendorActionName[] {
  const isUnderReview = ["confirm_completion", "approve_invoice"].includes(
    job.nextStep
  )
  const names = isUnderReview ? [] : listVendorActions(job)
  const pair = FOOTER_PAIRS.find(([primary]) => names.includes(primary)) ?? []
  return pair.flatMap((name) => (name && names.includes(name) ? [name] : []))
}
