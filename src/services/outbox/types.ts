import type { Schemas } from "services/api/types"

export type QueuedPhoto = {
  storedName: string
  clientId: string
  /** Set once the server has the photo. */
  uploadId: string | null
}

type QueuedItem = {
  clientId: string
  queuedAt: string
  photos: QueuedPhoto[]
  /** Why the item was refused. Null while it is still being sent. */
  refusalReason: string | null
}

export type RequestInput = {
  body: Omit<Schemas["JobInputRequest"], "photoIds"> & { clientId: string }
  photoNames: readonly string[]
  /** Names the request in lists until it is a job. */
  display: { title: string; locationName: string }
}

export type MessageInput = {
  clientId: string
  jobId: string
  jobNumber: number
  text: string
  photoNames: readonly string[]
}

export type QueuedRequest = QueuedItem &
  Omit<RequestInput, "photoNames"> & {
    kind: "request"
  }

export type QueuedMessage = QueuedItem &
  Omit<MessageInput, "photoNames"> & {
    kind: "message"
  }

export type OutboxItem = QueuedRequest | QueuedMessage

export type SendOutcome =
  | { status: "sent"; job: Schemas["JobDetail"] }
  | { status: "queued" }
  | { status: "rejected"; error: Error }
