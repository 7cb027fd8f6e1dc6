import type { FileService, LocalFile } from "services/device/types"

type TextFields = Record<string, string | boolean | undefined>

type MultipartOptions<Fields> = {
  body: Fields & { file: string }
  bodySerializer(): FormData
}

/** Returns the options of an `api.POST` that sends `file` with `fields`. */
export async function buildMultipartOptions<Fields extends TextFields>(
  files: FileService,
  file: LocalFile,
  fields: Fields
): Promise<MultipartOptions<Fields>> {
  const formData = new FormData()
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) formData.append(name, String(value))
  }
  await files.appendUploadPart(formData, "file", file)
  // The schema types a file as a string, so `body` only satisfies the types.
  return {
    body: { ...fields, file: file.name },
    bodySerializer: () => formData,
  }
}
