import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from "@react-native-documents/picker"
import type { DocumentKind, LocalFile } from "./types"

const PICKER_TYPES: Record<DocumentKind, string[]> = {
  pdf: [types.pdf],
  // Some Android providers label a CSV file as plain text or as Excel.
  spreadsheet: [types.csv, types.plainText, types.xls, types.xlsx].flat(),
}

/** An Android `content://` URI may point to a cloud file, and its access expires. */
async function copyToCache(uri: string, fileName: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: "cachesDirectory",
  })
  if (copy.status === "error") throw new Error(copy.copyError)
  return copy.localUri
}

export async function pickDocument(
  kind: DocumentKind
): Promise<LocalFile | null> {
  try {
    const [pickedFile] = await pick({ type: PICKER_TYPES[kind] })
    const name = pickedFile.name ?? kind
    return {
      uri: await copyToCache(pickedFile.uri, name),
      name,
      // Android rejects a multipart part without a content type.
      mimeType: pickedFile.type ?? "application/octet-stream",
    }
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null
    }
    throw error
  }
}
