import { readFileSync } from "node:fs"
import path from "node:path"
import type { Schemas } from "services/api/types"
import type { Account } from "./accounts"

export const PHOTO_FIXTURE_PATH = path.resolve(
  __dirname,
  "../fixtures/photo.jpg"
)

export function readPhotoFixture(): Blob {
  return new Blob([readFileSync(PHOTO_FIXTURE_PATH)], { type: "image/jpeg" })
}

export function uploadPhoto(account: Account): Promise<Schemas["Photo"]> {
  const formData = new FormData()
  formData.append("file", readPhotoFixture(), "photo.jpg")
  return account.api.post("/photos", formData)
}
