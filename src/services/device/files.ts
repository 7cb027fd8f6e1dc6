import BlobUtil from "react-native-blob-util"
import { createUuid } from "utils/createUuid"
import { pickDocument } from "./pickDocument"
import type { FileService } from "./types"

const { fs } = BlobUtil

// Other libraries, such as MMKV, also keep files in the documents directory.
const STORED_NAME_PREFIX = "upload-"

export function getStoredPath(storedName: string): string {
  return `${fs.dirs.DocumentDir}/${storedName}`
}

export const files: FileService = {
  pickDocument,

  async storeFile({ uri, name }) {
    // `name` itself may be too long, and iOS may list it in another Unicode form.
    const extension = name.match(/\.\w+$/)?.[0] ?? ""
    const storedName = `${STORED_NAME_PREFIX}${createUuid()}${extension}`
    const sourcePath = decodeURIComponent(uri.replace("file://", ""))
    await fs.mv(sourcePath, getStoredPath(storedName))
    return storedName
  },

  getStoredFileUri: (storedName) => `file://${getStoredPath(storedName)}`,

  async deleteStoredFile(storedName) {
    const path = getStoredPath(storedName)
    // Android rejects the deletion of a missing file.
    if (await fs.exists(path)) await fs.unlink(path)
  },

  async listStoredFiles() {
    const names = await fs.ls(fs.dirs.DocumentDir)
    return names.filter((name) => name.startsWith(STORED_NAME_PREFIX))
  },

  async appendUploadPart(formData, fieldName, { uri, name, mimeType }) {
    formData.append(fieldName, { uri, name, type: mimeType })
  },
}
