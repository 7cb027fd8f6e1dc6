import type { Schemas } from "services/api/types"

export type QueuedFileInput = {
  storedName: string
  /** Only a visit report has certificates. */
  isCertificate?: boolean
  /** The file name of a certificate that is a PDF. */
  pdfName?: string
}

export type QueuedPhoto = QueuedFileInput & {
  clientId: string
  /** Null until the photo is uploaded. */
  uploadId: string | null
}

type QueuedItem = {
  clientId: string
  queuedAt: string
  photos: QueuedPhoto[]
  /** The rejection's message, or null while pending. `outbox.v1` fixes this name. */
  refusalReason: string | null
  /** The rejection's API error code, or INVALID_TIME_CODE. */
  rejectionCode?: string
  /** Why the server postponed the last attempt at a pending item. */
  delayReason?: string
}

export type RequestInput = {
  body: Omit<Schemas["JobInputRequest"], "photoIds"> & { clientId: string }
  photoNames: readonly string[]
  /** The text of the request's list row until the job is created. */
  display: { title: string; locationName: string }
}

export type MessageInput = {
  clientId: string
  jobId: string
  jobNumber: number
  /** The job's vendor as the author saw it. An item stored by 1.0.0 has none. */
  expectedValues?: { vendorId: string | null }
  /** An item stored by 1.0.0 has none, and so stays hidden from later vendors. */
  isSharedWithVendor?: boolean
  text: string
  photoNames: readonly string[]
}

export type SelfCheckFixInput = {
  equipmentId: string
  body: Schemas["SelfCheckFixInputRequest"] & { clientId: string }
}

/** The text that identifies a visit after its job has become inaccessible. */
export type VisitDisplay = {
  jobNumber: number
  title: string
  locationName: string
  timeZone: string
}

type VisitInput = {
  clientId: string
  jobId: string
  /** For an unbooked visit, a local ID until its start is sent. */
  visitId: string
  /** The time of the press, by the phone's clock. */
  occurredAt: string
  /** Set when the user resends an item whose `occurredAt` was rejected. */
  isTimeOmitted?: boolean
  display: VisitDisplay
}

export type VisitStartInput = VisitInput & { kind: "visitStart" }

export type VisitReportInput = VisitInput & {
  kind: "visitReport"
  startedAt: string | null
  body: { note: string; isWorkFinished: boolean; partsExpectedOn?: string }
}

export type QueuedRequest = QueuedItem &
  Omit<RequestInput, "photoNames"> & {
    kind: "request"
  }

export type QueuedMessage = QueuedItem &
  Omit<MessageInput, "photoNames"> & {
    kind: "message"
  }

export type QueuedSelfCheckFix = QueuedItem &
  SelfCheckFixInput & {
    kind: "selfCheckFix"
  }

export type QueuedVisitStart = QueuedItem & VisitStartInput

export type QueuedVisitReport = QueuedItem & VisitReportInput

export type QueuedVisitItem = QueuedVisitStart | QueuedVisitReport

export type OutboxItem =
  QueuedRequest | QueuedMessage | QueuedSelfCheckFix | QueuedVisitItem

export type SendOutcome<Job = Schemas["JobDetail"]> =
  | { status: "sent"; job: Job }
  | { status: "queued" }
  | { status: "rejected"; error: Error }

export type ItemOutcome = SendOutcome<Schemas["JobDetail"] | null>
