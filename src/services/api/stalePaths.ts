import type { QueryPath, Schemas, WriteRoute } from "./types"

/** A write, a socket event, or "resync" after socket events may have been missed. */
export type Change = WriteRoute | Schemas["SocketEventType"] | "resync"

const MAINTENANCE: QueryPath[] = [
  "/home",
  "/plans",
  "/plans/{planId}",
  "/recommendations",
  "/recommendations/draft-counts",
  "/inspection-summaries",
  "/reports/locations",
  "/locations/{locationId}/inspection-record",
]

/** Excludes the job's own detail, which a write returns and an event identifies. */
const JOBS: QueryPath[] = [
  ...MAINTENANCE,
  "/jobs",
  "/jobs/counts",
  "/dispatch-summary",
  "/visits",
  "/equipment/warnings",
  "/equipment/{equipmentId}/history",
  "/jobs/{jobId}/equipment",
  "/jobs/{jobId}/dispatch-outlook",
  "/jobs/{jobId}/events",
  "/organisation/vendors",
  "/invoices",
  "/invoices/approval-summary",
  "/payable-invoices",
  "/payable-vendors",
  "/receipts",
  "/receivables",
  "/reports/accruals",
  "/reports/export-summary",
  "/reports/spending",
  "/reports/spending/breakdown",
]

const EQUIPMENT: QueryPath[] = [
  "/setup",
  "/locations",
  "/equipment",
  "/equipment/warnings",
  "/equipment/{equipmentId}",
  "/equipment/{equipmentId}/history",
  "/jobs/{jobId}/equipment",
]

const ORGANISATIONS: QueryPath[] = ["/organisations", "/organisations/{orgId}"]

const LOCATIONS: QueryPath[] = [
  ...MAINTENANCE,
  "/locations",
  "/equipment",
  ...ORGANISATIONS,
]

const VENDORS: QueryPath[] = [
  "/setup",
  "/vendors",
  "/vendors/{vendorId}",
  "/rate-cards",
  "/jobs/{jobId}/matches",
]

const VENDOR_PREFERENCES: QueryPath[] = [
  "/setup",
  "/organisation/vendors",
  "/vendor-suggestions",
  "/vendor-suggestions/{suggestionId}",
  "/jobs/{jobId}/matches",
  "/locations/{locationId}/plan-vendors",
]

const TEAM: QueryPath[] = [
  "/setup",
  "/members",
  "/me",
  "/vendors",
  "/vendors/{vendorId}",
]

const UNREAD: QueryPath[] = ["/notifications", "/me/unread-counts"]

const STALE_PATHS_BY_EVENT: Record<Schemas["SocketEventType"], QueryPath[]> = {
  job_changed: [...JOBS, "/jobs/{jobId}"],
  maintenance_changed: [...MAINTENANCE, "/plan-requests"],
  vendor_preferences_changed: VENDOR_PREFERENCES,
  vendor_team_changed: ["/members", "/vendors/{vendorId}"],
  dispatch_rules_changed: ["/dispatch-rules"],
  coordinator_notes_changed: ["/coordinator-notes"],
  message_created: ["/jobs/{jobId}/messages"],
  message_received: [
    ...UNREAD,
    "/home",
    "/jobs",
    "/equipment/{equipmentId}/history",
  ],
  notification_created: UNREAD,
  unread_changed: UNREAD,
  names_changed: [
    ...new Set([...JOBS, ...EQUIPMENT, ...LOCATIONS, ...VENDORS, ...TEAM]),
    "/jobs/{jobId}",
    "/jobs/{jobId}/messages",
  ],
  account_changed: ["/me", "/setup"],
  pong: [],
}

/**
 * A restart resyncs every phone at once, and no change of these is urgent. A missed one
 * arrives when a screen mounts the query or the app returns to the foreground.
 */
const PATHS_WITHOUT_RESYNC: QueryPath[] = [
  "/equipment",
  "/equipment/warnings",
  "/locations",
  "/setup",
]

/** The queries that each change makes stale. A new route or event needs an entry. */
export const STALE_PATHS_BY_CHANGE: Record<Change, readonly QueryPath[]> = {
  "POST /auth/device-removal": [],
  "POST /auth/invite": [],
  "POST /auth/password-reset": [],
  "POST /auth/refresh": [],
  "POST /auth/reset-code": [],
  "POST /auth/signin": [],
  "POST /auth/signout": [],
  "POST /auth/signup": [],

  "PATCH /me": ["/members", "/setup"],
  "POST /me/deletion": [],
  "PUT /me/device": [],
  "POST /me/email": [],
  "POST /me/email/code": [],
  "POST /me/email/verification": [
    "/members",
    "/setup",
    "/jobs/{jobId}/dispatch-outlook",
  ],
  "DELETE /me/pending-email": [],
  "POST /me/notification-settings": [],
  "POST /me/password": [],
  "POST /notifications/read": UNREAD,

  "PATCH /organisation": ["/me", "/setup"],
  "PATCH /organisation/ledger-accounts": [],
  "POST /invites": TEAM,
  "DELETE /invites/{inviteId}": TEAM,
  "POST /invites/{inviteId}/resend": TEAM,
  "PATCH /members/{memberId}": TEAM,
  "DELETE /members/{memberId}": [...TEAM, ...JOBS],
  "POST /unverified-users/{userId}/verification": ["/unverified-users"],
  "DELETE /unverified-users/{userId}/email": ["/unverified-users"],
  "POST /organisations/{orgId}/suspension": ORGANISATIONS,
  "DELETE /organisations/{orgId}/suspension": ORGANISATIONS,
  "POST /organisations/{orgId}/tax-rate": [
    ...LOCATIONS,
    "/locations/{locationId}",
  ],
  "POST /locations": LOCATIONS,
  "POST /locations/import": [...LOCATIONS, "/locations/{locationId}"],
  "PATCH /locations/{locationId}": LOCATIONS,

  "POST /cards/setup": [],
  "DELETE /cards/{cardId}": ["/cards"],

  "POST /documents": [],
  "POST /photos": [],

  "POST /equipment": EQUIPMENT,
  "POST /equipment/import": EQUIPMENT,
  "PATCH /equipment/{equipmentId}": EQUIPMENT,
  "DELETE /equipment/{equipmentId}": EQUIPMENT,
  "POST /equipment/{equipmentId}/self-check-fixes": [
    "/equipment/{equipmentId}/history",
  ],

  "POST /jobs": JOBS,
  "PATCH /jobs/{jobId}": JOBS,
  "POST /jobs/{jobId}/appointments": JOBS,
  "POST /jobs/{jobId}/appointments/{appointmentId}/confirmation": JOBS,
  "POST /jobs/{jobId}/appointments/{appointmentId}/missed": JOBS,
  "POST /jobs/{jobId}/appointments/{appointmentId}/time": JOBS,
  "POST /jobs/{jobId}/assignment": JOBS,
  "POST /jobs/{jobId}/assignment/decision": JOBS,
  "POST /jobs/{jobId}/assignment/removal": JOBS,
  "POST /jobs/{jobId}/assignment/replacement": JOBS,
  "POST /jobs/{jobId}/call-out": JOBS,
  "POST /jobs/{jobId}/cancellation": JOBS,
  "POST /jobs/{jobId}/completion/decision": JOBS,
  "POST /jobs/{jobId}/completion/unrepaired": JOBS,
  "POST /jobs/{jobId}/invoice": [...JOBS, "/invoices/next-number"],
  "POST /jobs/{jobId}/invoice/decision": JOBS,
  "POST /jobs/{jobId}/payment": JOBS,
  "POST /jobs/{jobId}/payment/notice": JOBS,
  "POST /jobs/{jobId}/payment/notice/withdrawal": JOBS,
  "POST /jobs/{jobId}/payment/record": JOBS,
  "POST /jobs/{jobId}/payment/reversal": JOBS,
  "POST /jobs/{jobId}/payment/waiver": JOBS,
  "POST /jobs/{jobId}/quote": JOBS,
  "POST /jobs/{jobId}/quote/decision": JOBS,
  "POST /jobs/{jobId}/rating": JOBS,
  "POST /jobs/{jobId}/reassignment-request": JOBS,
  "POST /jobs/{jobId}/reschedule": JOBS,
  "POST /jobs/{jobId}/technician": JOBS,
  "POST /jobs/{jobId}/urgency": JOBS,
  "POST /jobs/{jobId}/visit/arrival-estimate": JOBS,
  "POST /jobs/{jobId}/visit/finish": JOBS,
  "POST /jobs/{jobId}/visit/start": JOBS,
  "POST /jobs/{jobId}/messages": [],
  "POST /jobs/{jobId}/messages/read": UNREAD,

  "POST /locations/{locationId}/external-services": MAINTENANCE,
  "DELETE /external-services/{serviceId}": MAINTENANCE,
  "PUT /locations/{locationId}/kitchen-profile": MAINTENANCE,
  "PUT /maintenance-rules/{key}": [...MAINTENANCE, "/maintenance-rules"],
  "POST /plan-requests": ["/plan-requests"],
  "DELETE /plan-requests/{planRequestId}": ["/plan-requests"],
  "POST /plan-requests/{planRequestId}/decline": ["/plan-requests"],
  "POST /plans": [...MAINTENANCE, "/plan-requests"],
  "PATCH /plans/{planId}": MAINTENANCE,
  "POST /plans/{planId}/end": MAINTENANCE,
  "POST /recommendations": MAINTENANCE,
  "PATCH /recommendations/{recommendationId}": MAINTENANCE,
  "POST /recommendations/{recommendationId}/decision": MAINTENANCE,
  "POST /recommendations/{recommendationId}/review": MAINTENANCE,

  "POST /jobs/{jobId}/claim": ["/jobs"],
  "POST /jobs/{jobId}/claim/release": ["/jobs"],
  "POST /jobs/{jobId}/follow-up": ["/jobs"],
  "POST /coordinator-notes": ["/coordinator-notes"],
  "DELETE /coordinator-notes/{noteId}": ["/coordinator-notes"],
  "PUT /dispatch-rules/{urgency}": ["/dispatch-rules"],
  "POST /vendors": VENDORS,
  "POST /vendors/import": VENDORS,
  "POST /vendors/invites": ["/members"],
  "PATCH /vendors/{vendorId}": VENDORS,
  "POST /vendors/{vendorId}/transfer": [...JOBS, "/jobs/{jobId}"],
  "POST /rate-cards": VENDORS,
  "POST /rate-cards/bulk": VENDORS,
  "POST /rate-cards/deletion": VENDORS,
  "PATCH /rate-cards/{rateCardId}": VENDORS,
  "DELETE /rate-cards/{rateCardId}": VENDORS,

  "POST /vendor-preferences": VENDOR_PREFERENCES,
  "DELETE /vendor-preferences/{preferenceId}": VENDOR_PREFERENCES,
  "POST /vendor-suggestions": VENDOR_PREFERENCES,
  "DELETE /vendor-suggestions/{suggestionId}": VENDOR_PREFERENCES,
  "POST /vendor-suggestions/{suggestionId}/decline": VENDOR_PREFERENCES,
  "POST /vendor-suggestions/{suggestionId}/link": VENDOR_PREFERENCES,
  "POST /vendor-suggestions/{suggestionId}/vendor": [
    ...VENDOR_PREFERENCES,
    "/vendors",
  ],

  ...STALE_PATHS_BY_EVENT,
  resync: [...new Set(Object.values(STALE_PATHS_BY_EVENT).flat())].filter(
    (path) => !PATHS_WITHOUT_RESYNC.includes(path)
  ),
}
