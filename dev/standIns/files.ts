import type {
  DocumentKind,
  FileService,
  LocalFile,
} from "services/device/types"
import { createUuid } from "utils/createUuid"
import { chooseFiles } from "./chooseFiles"

const EXTENSIONS: Record<DocumentKind, string> = {
  pdf: ".pdf",
  spreadsheet: ".csv,.tsv,.txt,.xlsx",
}

async function readBlob(file: LocalFile): Promise<Blob> {
  const response = await fetch(file.uri)
  return response.blob()
}

/** Stores files in the origin's private file system, so they survive a reload. */
export async function createFileService(): Promise<FileService> {
  const directory = await navigator.storage.getDirectory()
  const uriByStoredName = new Map<string, string>()
  for await (const storedName of directory.keys()) {
    const handle = await directory.getFileHandle(storedName)
    uriByStoredName.set(storedName, URL.createObjectURL(await handle.getFile()))
  }
  // A form may still render a sent photo, so a URI stays valid after its file
  // is deleted.
  const storedNames = new Set(uriByStoredName.keys())

  return {
    async pickDocument(kind) {
      const [file] = await chooseFiles({
        accept: EXTENSIONS[kind],
        multiple: false,
      })
      if (!file) return null
      return {
        uri: URL.createObjectURL(file),
        name: file.name,
        mimeType: file.type,
      }
    },
    async storeFile(file) {
      const storedName = createUuid()
      const handle = await directory.getFileHandle(storedName, { create: true })
      const blob = await readBlob(file)
      await blob.stream().pipeTo(await handle.createWritable())
      uriByStoredName.set(storedName, file.uri)
      storedNames.add(storedName)
      return storedName
    },
    getStoredFileUri: (storedName) =>
      uriByStoredName.get(storedName) ?? "blob:missing",
    async deleteStoredFile(storedName) {
      if (storedNames.delete(storedName)) {
        await directory.removeEntry(storedName)
      }
    },
    listStoredFiles: async () => [...storedNames],
    async appendUploadPart(formData, fieldName, file) {
      formData.append(fieldName, await readBlob(file), file.name)
    },
  }
}
