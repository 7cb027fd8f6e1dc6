import i18n from "locales/i18n"
import { ApiError, CancelledError } from "services/api/errors"
import { applyJobDetail } from "services/api/jobCache"
import { addSentMessage } from "services/api/messageCache"
import type { UploadRuntime } from "services/api/multipart"
import type { Schemas } from "services/api/types"
import { uploadPdf, uploadPhoto } from "services/api/uploads"
import { runWrite, type WriteRuntime } from "services/api/writes"
import { showToast } from "services/toast/toast"
import { postVisitItem } from "./postVisitItem"
import { isRejection, requireId, UnsendableItemError } from "./retryPolicy"
import type {
  OutboxItem,
  QueuedPhoto,
  QueuedRequest,
  QueuedSelfCheckFix,
} from "./types"
import { isVisitItem } from "./visitItems"

export type DeliveryRuntime = WriteRuntime & UploadRuntime

type Delivery = {
  /** Cancels an upload, but not the final POST once it is sent. */
  signal: AbortSignal
  /** Records each upload, so that the next attempt resumes after it. */
  savePhotos(photos: QueuedPhoto[]): void
}

/** Makes one attempt at `item`, and resolves to the job if the server returned it. */
export async function deliverItem(
  runtime: DeliveryRuntime,
  item: OutboxItem,
  delivery: Delivery
): Promise<Schemas["JobDetail"] | null> {
  const photoIds = await uploadPhotos(runtime, item, delivery)
  if (delivery.signal.aborted) throw new CancelledError()
  try {
    return await postItem(runtime, item, photoIds)
  } catch (error) {
    if (item.kind === "request" && isNotFound(error)) {
      await requireLocationAccess(runtime, item)
    }
    // The server deletes uploads that expire before they are attached.
    const hasLostUploads =
      error instanceof ApiError &&
      error.code === "upload_not_found" &&
      item.photos.some((photo) => photo.uploadId)
    if (!hasLostUploads) throw error
    const photos = item.photos.map((photo) => ({ ...photo, uploadId: null }))
    return deliverItem(runtime, { ...item, photos }, delivery)
  }
}

function isNotFound(error: unknown): boolean {
  return error instanceof ApiError && error.code === "not_found"
}

/** Throws an error that names the location of `request`, if the user has lost it. */
async function requireLocationAccess(
  { api }: DeliveryRuntime,
  { body, display }: QueuedRequest
): Promise<void> {
  const params = { path: { locationId: body.locationId } }
  try {
    await api.GET("/locations/{locationId}", { params })
  } catch (error) {
    if (!isNotFound(error)) throw error
    throw new UnsendableItemError(
      i18n.t("messaging:outbox.locationRevoked", {
        location: display.locationName,
      })
    )
  }
}

async function uploadPhotos(
  runtime: DeliveryRuntime,
  item: OutboxItem,
  { signal, savePhotos }: Delivery
): Promise<string[]> {
  const { files } = runtime.device
  const messageClientId = item.kind === "message" ? item.clientId : undefined
  const photos = [...item.photos]
  for (const [index, photo] of photos.entries()) {
    if (photo.uploadId) continue
    // React Native reports a missing file as a network failure, which is retried.
    if (!(await files.listStoredFiles()).includes(photo.storedName)) {
      throw new UnsendableItemError(i18n.t("messaging:outbox.photoMissing"))
    }
    const { storedName, pdfName } = photo
    const position = { current: index + 1, total: photos.length }
    const context = { position, messageClientId, signal }
    const upload = requireId(
      await (pdfName
        ? uploadPdf(runtime, { storedName, name: pdfName }, context)
        : uploadPhoto(runtime, photo, context))
    )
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
  if (isVisitItem(item)) return postVisitItem(runtime, item, photoIds)
  if (item.kind === "request") {
    const body = { ...item.body, photoIds }
    const job = await runWrite(runtime, "POST /jobs", (send) =>
      send({ body }).then(requireId)
    )
    applyJobDetail(runtime, job)
    return job
  }
  if (item.kind === "selfCheckFix") {
    await postSelfCheckFix(runtime, item)
    return null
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
          isSharedWithVendor: item.isSharedWithVendor,
          expectedValues: item.expectedValues,
        },
      })
  )
  addSentMessage(runtime, requireId(message))
  return null
}

/** A rejected fix is reported and dropped, since its user has lost the equipment. */
async function postSelfCheckFix(
  runtime: DeliveryRuntime,
  { equipmentId, body }: QueuedSelfCheckFix
): Promise<void> {
  try {
    await runWrite(
      runtime,
      "POST /equipment/{equipmentId}/self-check-fixes",
      (send) =>
        send({ params: { path: { equipmentId } }, body }).then(requireId)
    )
  } catch (error) {
    if (!isRejection(error as Error)) throw error
    const message = i18n.t("request:selfChecks.notRecorded")
    showToast({ message, tone: "error" })
  }
}
