import { useState } from "react"
import { useRuntime } from "services/runtime/useRuntime"
import type { TransferContext } from "services/transfers/Transfers"
import { readData } from "./client"
import { buildMultipartOptions, type UploadRuntime } from "./multipart"
import type { Schemas } from "./types"

export type Photo = Schemas["Photo"]

/** A photo on this phone, under the name that `FileService.storeFile` gave it. */
export type StoredPhoto = {
  storedName: string
}

/** A photo in a form: newly picked, or already on the server. */
export type FormPhoto = StoredPhoto | Photo

export type StoredPdf = {
  storedName: string
  name: string
}

/** A PDF in a form: newly picked, or already on the server. */
export type FormPdf = StoredPdf | { id: string; name: string }

/** A certificate or manifest in a form. */
export type FormCertificates = {
  photos: FormPhoto[]
  pdf: StoredPdf | null
}

export const NO_CERTIFICATES: FormCertificates = { photos: [], pdf: null }

type Uploads = {
  /** Uploads the newly picked photos, and resolves to every photo's ID in order. */
  uploadPhotos(photos: readonly FormPhoto[]): Promise<string[]>
  uploadDocument(pdf: FormPdf): Promise<string>
  uploadCertificates(certificates: FormCertificates): Promise<string[]>
}

export function isStoredPhoto(photo: FormPhoto): photo is StoredPhoto {
  return "storedName" in photo
}

export async function uploadPhoto(
  runtime: UploadRuntime,
  { storedName, clientId }: StoredPhoto & { clientId?: string },
  context: TransferContext
): Promise<Photo> {
  const file = {
    uri: runtime.device.files.getStoredFileUri(storedName),
    name: "photo.jpg",
    mimeType: "image/jpeg",
  }
  const options = await buildMultipartOptions(
    runtime,
    file,
    { clientId },
    context
  )
  return readData(runtime.api.POST("/photos", options))
}

export async function uploadPdf(
  runtime: UploadRuntime,
  { storedName, name }: StoredPdf,
  context?: TransferContext
): Promise<{ id: string }> {
  const file = {
    uri: runtime.device.files.getStoredFileUri(storedName),
    name,
    mimeType: "application/pdf",
  }
  const options = await buildMultipartOptions(runtime, file, {}, context)
  return readData(runtime.api.POST("/documents", options))
}

/**
 * Functions to call at the start of a mutation that attaches files. Each file is
 * uploaded once, so a retry resumes and repeats the same IDs.
 */
export function useUploads(): Uploads {
  const runtime = useRuntime()
  const [idByStoredName] = useState(() => new Map<string, string>())

  async function uploadOnce(
    { storedName }: StoredPhoto | StoredPdf,
    uploadFile: () => Promise<{ id: string }>
  ) {
    const uploadId = idByStoredName.get(storedName) ?? (await uploadFile()).id
    idByStoredName.set(storedName, uploadId)
    return uploadId
  }

  async function uploadPhotos(photos: readonly FormPhoto[]) {
    const photoIds: string[] = []
    for (const [index, photo] of photos.entries()) {
      const position = { current: index + 1, total: photos.length }
      photoIds.push(
        isStoredPhoto(photo)
          ? await uploadOnce(photo, () =>
              uploadPhoto(runtime, photo, { position })
            )
          : photo.id
      )
    }
    return photoIds
  }

  async function uploadDocument(pdf: FormPdf) {
    return "id" in pdf ? pdf.id : uploadOnce(pdf, () => uploadPdf(runtime, pdf))
  }

  async function uploadCertificates({ photos, pdf }: FormCertificates) {
    const photoIds = await uploadPhotos(photos)
    if (!pdf) return photoIds
    return [...photoIds, await uploadDocument(pdf)]
  }

  return { uploadPhotos, uploadDocument, uploadCertificates }
}
