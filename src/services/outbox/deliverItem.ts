import i18n from "locales/i18n"
import { ApiError, NetworkError } from "services/api/errors"
import { applyJobDetail } from "services/api/jobCache"
import { addSentMessage } from "services/api/messageCache"
import type { Schemas } from "services/api/types"
import { uploadPhoto } from "services/api/uploads"
import { runWrite, type WriteRuntime } from "services/api/writes"
import type { Runtime } from "services/runtime/runtime"
import type { OutboxItem, QueuedPhoto } from "./types"

export type DeliveryRuntime = WriteRuntime & Pick<Runtime, "device">

const RETRIED_STATUSES = [401, 408, 429]

/** A permanent local failure. `message` is localized for display. */
class UnsendableItemError extends Error {}

/** Returns true if `error` is permanent. Every other failure is retried. */
export function isRejection(error: Error): boolean {
  return error instanceof ApiError
    ? error.status < 500 && !RETRIED_STATUSES.includes(error.status)
    : error instanceof UnsendableItemError
}

/**
 * Makes one attempt at `item`, and resolves to the job that a request created.
 * `savePhotos` records each upload, so that the next attempt resumes after it.
 */
export async function deliverItem(
  runtime: DeliveryRuntime,
  item: OutboxItem,
  savePhotos: (photos: QueuedPhoto[]) => void
): Promise<Schemas["JobDetail"] | null> {
  const photoIds = await uploadPhotos(runtime, item.photos, savePhotos)
  try {
    return await postItem(runtime, item, photoIds)
  } catch (error) {
    // The server deletes uploads that expire before they are attached.
    const hasLostUploads =
      error instanceof ApiError &&
      error.code === "upload_not_found" &&
      item.photos.some((photo) => photo.uploadId)
    if (!hasLostUploads) throw error
    const photos = item.photos.map((photo) => ({ ...photo, uploadId: null }))
    return deliverItem(runtime, { ...item, photos }, savePhotos)
  }
}

async function uploadPhotos(
  { api, device: { files } }: DeliveryRuntime,
  queuedPhotos: readonly QueuedPhoto[],
  savePhotos: (photos: QueuedPhoto[]) => void
): Promise<string[]> {
  const photos = [...queuedPhotos]
  for (const [index, photo] of photos.entries()) {
    if (photo.uploadId) continue
    // React Native reports a missing file as a network failure, which is retried.
    if (!(await files.listStoredFiles()).includes(photo.storedName)) {
      throw new UnsendableItemError(i18n.t("messaging:outbox.photoMissing"))
    }
    const upload = requireId(await uploadPhoto({ api, files }, photo))
    photos[index] = { ...photo, uploadId: upload.id }
    savePhotos([...photos])
  }
  return photos.flatMap((photo) => photo.uploadId ?? [])
}

async function postItem(
  runtime: DeliveryRuntime,
  item: OutboxItem,
  photoIds: string[]
): Promise<Schemas["JobDetail"] | null> {
  if (item.kind === "request") {
    const body = { ...item.body, photoIds }
    const job = await runWrite(runtime, "POST /jobs", (send) =>
      send({ body }).then(requireId)
    )
    applyJobDetail(runtime, job)
    return job
  }
  const message = await runWrite(
    runtime,
    "POST /jobs/{jobId}/messages",
    (send) =>
      send({
        params: { path: { jobId: item.jobId } },
        body: {
          clientId: item.clientId,
          text: item.text,
          photoId: photoIds[0],
        },
      })
  )
  addSentMessage(runtime, requireId(message))
  return null
}

/** Throws if `resource` has no `id`, since a captive portal can return 200. */
function requireId<Resource extends { id: string }>(
  resource: Resource | undefined
): Resource {
  if (!resource?.id) throw new NetworkError("The response body has no id")
  return resource
}
