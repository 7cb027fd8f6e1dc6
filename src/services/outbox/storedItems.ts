import type { FileService } from "services/device/types"
import { readJson, storage, writeJson } from "services/storage/storage"
import type { OutboxItem } from "./types"

/** Any change to OutboxItem but a new kind or optional field needs a new version and a migration. */
const KEY_PREFIX = "outbox.v1."

export function readItems(userId: string): OutboxItem[] {
  return readJson<OutboxItem[]>(KEY_PREFIX + userId) ?? []
}

export function writeItems(userId: string, items: readonly OutboxItem[]): void {
  writeJson(KEY_PREFIX + userId, items)
}

export async function deleteFiles(
  files: FileService,
  storedNames: readonly string[]
): Promise<void> {
  await Promise.allSettled(
    storedNames.map((storedName) => files.deleteStoredFile(storedName))
  )
}

export function getPhotoNames(item: OutboxItem): string[] {
  return item.photos.map((photo) => photo.storedName)
}

/**
 * Deletes the queue of `userId`, and the photos of that queue and of their
 * drafts. Another user whose session expired on this device keeps their queued
 * photos.
 */
export async function deleteUnsentData(
  files: FileService,
  userId: string
): Promise<void> {
  storage.remove(KEY_PREFIX + userId)
  await deleteUnusedFiles(files, {})
}

/** Deletes the stored files that no queue and none of `drafts` references. */
export async function deleteUnusedFiles(
  files: FileService,
  drafts: Record<string, unknown>
): Promise<void> {
  const storedNames = await files.listStoredFiles()
  // Drafts have no common shape, and a stored name is unique enough to search for.
  const draftsJson = JSON.stringify(drafts)
  const queuedNames = storage
    .getAllKeys()
    .filter((key) => key.startsWith(KEY_PREFIX))
    .flatMap((key) => readItems(key.slice(KEY_PREFIX.length)))
    .flatMap(getPhotoNames)
  await deleteFiles(
    files,
    storedNames.filter(
      (name) => !queuedNames.includes(name) && !draftsJson.includes(name)
    )
  )
}
