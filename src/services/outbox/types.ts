import type { Schemas } from "services/api/types"

export interface QueuedPhoto {
  storedName: string
  clientId: string
  /** Set once the server has the photo. */
  uploadId: string | null
}

interface QueuedItem {
  clientId: string
  queuedAt: string
  photos: QueuedPhoto[]
  /** Why the item was refused. Null while it is still being sent. */
  refusalReason: string | null
}

export interface RequestInput {
  body: Omit<Schemas["JobInputRequest"], "photoIds"> & { clientId: string }
  photoNames: readonly string[]
  /** Names the request in lists until it is a job. */
  display: { title: string; locationName: string }
}

export interface MessageInput {
  clientId: string
  jobId: string
  jobNumber: number
  text: string
  photoNames: readonly string[]
}

export interface QueuedRequest
  extends QueuedItem, Omit<RequestInput, "photoNames"> {
  kind: "request"
}

export interface QueuedMessage
  extends QueuedItem, Omit<MessageInput, "photoNames"> {
  kind: "message"
}

export type OutboxItem = QueuedRequest | QueuedMessage

export type SendOutcome =
  | { status: "sent"; job: Schemas["JobDetail"] }
  | { status: "queued" }
  | { status: "refused"; error: Error }
