import type { Schemas } from "services/api/types"

export type QueuedPhoto = {
  storedName: string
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

export type OutboxItem = QueuedRequest | QueuedMessage | QueuedSelfCheckFix

export type SendOutcome =
  | { status: "sent"; job: Schemas["JobDetail"] }
  | { status: "queued" }
  | { status: "rejected"; error: Error }
