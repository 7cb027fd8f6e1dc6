import type { UseMutationResult } from "@tanstack/react-query"
import type { ApiClient } from "services/api/client"
import {
  type MutationDisplayOptions,
  useApiMutation,
} from "services/api/useApiMutation"
import { useRuntime } from "services/runtime/useRuntime"

const MIME_TYPES = {
  csv: "text/csv",
  pdf: "application/pdf",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}

/** Characters that a file system reserves or that break a `file://` URI. */
const UNSAFE_CHARACTERS = /[\s\\/:*?"<>|#%]+/g
/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_NAME_LENGTH = 60

type ShareFileOptions<Variables> = MutationDisplayOptions & {
  format: keyof typeof MIME_TYPES
  /** Returns the name without its extension. It may contain unsanitized user input. */
  getFileName(variables: Variables): string
  /** Such as `readData(api.GET(path, { parseAs: "blob" }))`. */
  fetchContent(api: ApiClient, variables: Variables): Promise<Blob>
}

function sanitizeFileName(name: string): string {
  const characters = [...name.replace(UNSAFE_CHARACTERS, "-")]
  return characters.slice(0, MAX_NAME_LENGTH).join("")
}

/** Downloads a file with `fetchContent`, and passes it to the share sheet. */
export function useShareFile<Variables = void>({
  format,
  getFileName,
  fetchContent,
  showsErrorInline,
}: ShareFileOptions<Variables>): UseMutationResult<void, Error, Variables> {
  const { device, downloadApi } = useRuntime()
  return useApiMutation({
    showsErrorInline,
    mutationFn: async (variables: Variables) =>
      device.sharing.shareFile({
        name: `${sanitizeFileName(getFileName(variables))}.${format}`,
        mimeType: MIME_TYPES[format],
        content: await fetchContent(downloadApi, variables),
      }),
  })
}
