import { ARRIVAL_ACTIONS } from "./arrivalActions"
import { ASSIGN_TECHNICIAN } from "./assignTechnicianAction"
import { DECISION_ACTIONS } from "./decisionActions"
import { MANAGEMENT_ACTIONS } from "./managementActions"
import { PAYMENT_ACTIONS } from "./paymentActions"
import type { ActionDefinition, JobAction } from "./types"
import { VENDOR_ACTIONS } from "./vendorActions"

const SERVER_ONLY: ActionDefinition = { getControls: () => [] }

/** The order of entries is the menu's order and the footer's priority. */
export const ACTION_DEFINITIONS: Record<JobAction, ActionDefinition> = {
  assign_technician: ASSIGN_TECHNICIAN,
  ...ARRIVAL_ACTIONS,
  ...VENDOR_ACTIONS,
  ...DECISION_ACTIONS,
  ...PAYMENT_ACTIONS,
  ...MANAGEMENT_ACTIONS,
  auto_approve_quote: SERVER_ONLY,
  expire_assignment: SERVER_ONLY,
  expire_slots: SERVER_ONLY,
  settle_zero_invoice: SERVER_ONLY,
}
