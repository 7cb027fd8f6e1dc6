import ImageResizer from "@bam.tech/react-native-image-resizer"
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from "react-native-image-picker"
import { MAX_PHOTO_SIDE_PX } from "./constants"
import type { LocalFile, PhotoService } from "./types"

const JPEG_QUALITY = 80
const ROTATION_DEGREES = 0
// Null selects the cache directory.
const OUTPUT_PATH = null
// Metadata can hold the photographer's GPS position.
const KEEPS_METADATA = false

/** Always re-encodes `sourceUri`, since a HEIC file can have a JPEG MIME type. */
async function resizePhoto(sourceUri: string): Promise<LocalFile> {
  const { uri, name } = await ImageResizer.createResizedImage(
    sourceUri,
    MAX_PHOTO_SIDE_PX,
    MAX_PHOTO_SIDE_PX,
    "JPEG",
    JPEG_QUALITY,
    ROTATION_DEGREES,
    OUTPUT_PATH,
    KEEPS_METADATA,
    { mode: "contain", onlyScaleDown: true }
  )
  return { uri, name, mimeType: "image/jpeg" }
}

async function resizePickedPhotos(
  { assets = [], errorCode, errorMessage = "" }: ImagePickerResponse,
  maxCount: number
): Promise<LocalFile[]> {
  if (errorCode) {
    throw new Error(
      `The image picker failed with ${errorCode}. ${errorMessage}`
    )
  }
  const resizedPhotos: LocalFile[] = []
  // Sequential, to hold one decoded original in memory. Without the system
  // photo picker, Android ignores `selectionLimit`.
  for (const { uri } of assets.slice(0, maxCount)) {
    if (!uri) throw new Error("The image picker returned an asset without uri")
    resizedPhotos.push(await resizePhoto(uri))
  }
  return resizedPhotos
}

export const photos: PhotoService = {
  async takePhoto() {
    const response = await launchCamera({
      mediaType: "photo",
      presentationStyle: "fullScreen",
    })
    const [photo] = await resizePickedPhotos(response, 1)
    return photo ?? null
  },

  async pickPhotos(maxCount) {
    const response = await launchImageLibrary({
      mediaType: "photo",
      selectionLimit: maxCount,
    })
    return resizePickedPhotos(response, maxCount)
  },
}
