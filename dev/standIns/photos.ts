import { MAX_PHOTO_SIDE_PX } from "services/device/constants"
import type { LocalFile, PhotoService } from "services/device/types"
import { createUuid } from "utils/createUuid"
import { chooseFiles } from "./chooseFiles"

async function resizePhoto(file: File): Promise<LocalFile> {
  const image = await createImageBitmap(file)
  const scale = Math.min(
    1,
    MAX_PHOTO_SIDE_PX / Math.max(image.width, image.height)
  )
  const canvas = new OffscreenCanvas(
    Math.round(image.width * scale),
    Math.round(image.height * scale)
  )
  canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height)
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.8 })
  return {
    uri: URL.createObjectURL(jpeg),
    name: `${createUuid()}.jpg`,
    mimeType: jpeg.type,
  }
}

async function pickPhotos(maxCount: number): Promise<LocalFile[]> {
  const files = await chooseFiles({ accept: "image/*", multiple: maxCount > 1 })
  return Promise.all(files.slice(0, maxCount).map(resizePhoto))
}

export const photos: PhotoService = {
  takePhoto: async () => (await pickPhotos(1))[0] ?? null,
  pickPhotos,
}
