import { ApiError } from "services/api/errors"
import { createUuid } from "utils/createUuid"
import { getPhotoNames } from "./storedItems"
import type { OutboxItem, QueuedFileInput } from "./types"
import { isVisitItem } from "./visitItems"

/** The `rejectionCode` of a visit's start or report whose `occurredAt` is invalid. */
export const INVALID_TIME_CODE = "invalid_occurred_at"

export type ItemState = Pick<
  OutboxItem,
  "queuedAt" | "photos" | "refusalReason" | "rejectionCode" | "delayReason"
>

export function createItemState(files: readonly QueuedFileInput[]): ItemState {
  return {
    queuedAt: new Date().toISOString(),
    photos: files.map((file) => ({
      ...file,
      clientId: createUuid(),
      uploadId: null,
    })),
    refusalReason: null,
  }
}

export function getRejectionCode(error: Error): string | undefined {
  if (!(error instanceof ApiError)) return undefined
  return error.fields.occurredAt ? INVALID_TIME_CODE : error.code
}

export function createRejectedState(error: Error): Partial<ItemState> {
  return {
    refusalReason: error.message,
    rejectionCode: getRejectionCode(error),
    delayReason: undefined,
  }
}

/** Items of one scope are sent one at a time, in order. Text never waits for a photo. */
export function getScopeId(item: OutboxItem): string {
  if (isVisitItem(item)) return `${item.jobId}.visit`
  if (item.kind !== "message") return item.clientId
  return `${item.jobId}.${item.photos.length > 0 ? "photo" : "text"}`
}

export function serializeContent(item: OutboxItem): string {
  if (item.kind === "visitStart") return item.visitId
  const content = item.kind === "message" ? item.text : item.body
  return JSON.stringify([content, getPhotoNames(item)])
}
