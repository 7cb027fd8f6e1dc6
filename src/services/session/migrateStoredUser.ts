import type { Schemas } from "services/api/types"

type User = Schemas["User"]

/** The access that the server's migration gives each role of release 1.0.0. */
const ACCESS_BY_ROLE: Record<
  User["role"],
  Pick<User, "accessLevel" | "permissions">
> = {
  requester: {
    accessLevel: null,
    permissions: ["request_work", "review_work", "reschedule_visits"],
  },
  approver: {
    accessLevel: "owner",
    permissions: [
      "request_work",
      "review_work",
      "reschedule_visits",
      "manage_jobs",
      "decide_quotes",
      "approve_invoices",
      "dispute_invoices",
      "pay_invoices",
      "view_spending",
      "export_invoices",
      "manage_ledger_accounts",
      "manage_cards",
      "decide_recommendations",
      "manage_maintenance",
      "manage_equipment",
      "edit_locations",
      "manage_locations",
      "manage_members",
      "manage_all_members",
      "manage_organisation",
    ],
  },
  vendor: {
    accessLevel: "office",
    permissions: [
      "reschedule_visits",
      "decide_assignments",
      "perform_work",
      "set_availability",
      "submit_invoices",
      "export_invoices",
      "record_payments",
    ],
  },
  coordinator: {
    accessLevel: null,
    permissions: [
      "request_work",
      "manage_jobs",
      "approve_invoices",
      "manage_maintenance",
      "manage_equipment",
      "edit_locations",
      "manage_locations",
      "manage_members",
      "manage_all_members",
      "record_payments",
      "waive_payments",
      "dispatch_jobs",
      "export_invoices",
      "tailor_maintenance",
      "manage_vendors",
      "manage_restaurants",
      "verify_emails",
    ],
  },
}

/** Adds the fields that a `user` stored by release 1.0.0 lacks, until `/me` loads. */
export function migrateStoredUser(user: User): User {
  const defaults: Partial<User> = {
    ...ACCESS_BY_ROLE[user.role],
    locationIds: null,
    spendingLimit: null,
    isEmailVerified: true,
    pendingEmail: null,
    isOrganisationSuspended: false,
  }
  return { ...defaults, ...user }
}
