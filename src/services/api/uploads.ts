import type { FileService, LocalFile } from "services/device/types"
import { useRuntime } from "services/runtime/useRuntime"
import { type ApiClient, readData } from "./client"
import { buildMultipartOptions } from "./multipart"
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

/** A certificate or manifest in a form. */
export type FormCertificates = {
  photos: FormPhoto[]
  pdf: StoredPdf | null
}

export const NO_CERTIFICATES: FormCertificates = { photos: [], pdf: null }

type UploadServices = {
  api: ApiClient
  files: FileService
}

type Uploads = {
  /** Uploads the newly picked photos, and resolves to every photo's ID in order. */
  uploadPhotos(photos: readonly FormPhoto[]): Promise<string[]>
  uploadCertificates(certificates: FormCertificates): Promise<string[]>
}

export function isStoredPhoto(photo: FormPhoto): photo is StoredPhoto {
  return "storedName" in photo
}

export async function uploadPhoto(
  { api, files }: UploadServices,
  { storedName, clientId }: StoredPhoto & { clientId?: string }
): Promise<Photo> {
  const file = {
    uri: files.getStoredFileUri(storedName),
    name: "photo.jpg",
    mimeType: "image/jpeg",
  }
  const options = await buildMultipartOptions(files, file, { clientId })
  return readData(api.POST("/photos", options))
}

/** Functions to call at the start of a mutation that attaches files. */
export function useUploads(): Uploads {
  const { api, device } = useRuntime()
  const { files } = device

  async function uploadPhotos(photos: readonly FormPhoto[]) {
    const photoIds: string[] = []
    // Sequential, so that each upload finishes within the timeout on a slow connection.
    for (const photo of photos) {
      const { id } = isStoredPhoto(photo)
        ? await uploadPhoto({ api, files }, photo)
        : photo
      photoIds.push(id)
    }
    return photoIds
  }

  async function uploadDocument(file: LocalFile) {
    const options = await buildMultipartOptions(files, file, {})
    return readData(api.POST("/documents", options))
  }

  async function uploadCertificates({ photos, pdf }: FormCertificates) {
    const photoIds = await uploadPhotos(photos)
    if (!pdf) return photoIds
    const { id } = await uploadDocument({
      uri: files.getStoredFileUri(pdf.storedName),
      name: pdf.name,
      mimeType: "application/pdf",
    })
    return [...photoIds, id]
  }

  return { uploadPhotos, uploadCertificates }
}
