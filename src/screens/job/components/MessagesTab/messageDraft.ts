import type { JobDetail } from "services/api/jobs"
import type { StoredPhoto } from "services/api/uploads"
import type { QueuedMessage } from "services/outbox/types"
import type { Runtime } from "services/runtime/runtime"
import { useAppSelector } from "store/store"
import { removeDraft, setDraft } from "store/workspace"
import { createUuid } from "utils/createUuid"

export type MessageDraft = {
  text: string
  photos: StoredPhoto[]
}

type Drafts = Record<string, unknown>

const EMPTY_DRAFT: MessageDraft = { text: "", photos: [] }

function getDraftKey(jobId: string): string {
  return `message.${jobId}`
}

function selectDraft(drafts: Drafts, jobId: string): MessageDraft {
  return (drafts[getDraftKey(jobId)] as MessageDraft | undefined) ?? EMPTY_DRAFT
}

export function useMessageDraft(jobId: string): MessageDraft {
  return useAppSelector((state) => selectDraft(state.workspace.drafts, jobId))
}

function readMessageDraft({ store }: Runtime, jobId: string): MessageDraft {
  return selectDraft(store.getState().workspace.drafts, jobId)
}

export function updateMessageDraft(
  runtime: Runtime,
  jobId: string,
  changes: Partial<MessageDraft>
): void {
  const key = getDraftKey(jobId)
  const draft = { ...readMessageDraft(runtime, jobId), ...changes }
  const isEmpty = draft.text === "" && draft.photos.length === 0
  runtime.store.dispatch(isEmpty ? removeDraft(key) : setDraft({ key, draft }))
}

/** Whether a message written now is shared with the vendor that accepts `job`. */
export function isBeforeFirstAssignment(job: JobDetail): boolean {
  return job.status === "submitted" && job.returnReason === null
}

/**
 * Queues each photo as a message, and then the text. It empties the stored draft
 * synchronously, so a second tap before the next render sends nothing.
 */
export function sendMessageDraft(runtime: Runtime, job: JobDetail): void {
  const { id: jobId, jobNumber, vendorId } = job
  const { text, photos } = readMessageDraft(runtime, jobId)
  const contents = photos.map((photo) => ({
    text: "",
    photoNames: [photo.storedName],
  }))
  if (text.trim()) contents.push({ text: text.trim(), photoNames: [] })
  for (const content of contents) {
    runtime.outbox.sendMessage({
      ...content,
      jobId,
      jobNumber,
      expectedValues: { vendorId },
      isSharedWithVendor: isBeforeFirstAssignment(job),
      clientId: createUuid(),
    })
  }
  updateMessageDraft(runtime, jobId, EMPTY_DRAFT)
}

/** Removes the rejected `message` from the outbox and prepends it to its job's draft. */
export function moveMessageToDraft(
  runtime: Runtime,
  message: QueuedMessage
): void {
  const draft = readMessageDraft(runtime, message.jobId)
  updateMessageDraft(runtime, message.jobId, {
    text: `${message.text}\n${draft.text}`.trim(),
    photos: [...message.photos, ...draft.photos],
  })
  runtime.outbox.withdrawItem(message.clientId)
}
