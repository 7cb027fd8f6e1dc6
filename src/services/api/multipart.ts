import type { LocalFile } from "services/device/types"
import type { Runtime } from "services/runtime/runtime"
import type { TransferContext } from "services/transfers/Transfers"

export type UploadRuntime = Pick<Runtime, "api" | "device" | "transfers">

type TextFields = Record<string, string | boolean | undefined>

type MultipartOptions<Fields> = {
  body: Fields & { file: string }
  bodySerializer(body?: TextFields): FormData
  fetch(request: Request): Promise<Response>
}

/** Returns the options of one `api.POST` that uploads `file` with `fields`. */
export async function buildMultipartOptions<Fields extends TextFields>(
  { device, transfers }: UploadRuntime,
  file: LocalFile,
  fields: Fields,
  context: TransferContext = {}
): Promise<MultipartOptions<Fields>> {
  const formData = new FormData()
  await device.files.appendUploadPart(formData, "file", file)
  return {
    // The schema types a file as a string, so this `file` only satisfies the types.
    body: { ...fields, file: file.name },
    bodySerializer({ file: _fileName, ...textFields } = {}) {
      for (const [name, value] of Object.entries(textFields)) {
        if (value !== undefined) formData.append(name, String(value))
      }
      return formData
    },
    fetch: (request) =>
      transfers.sendRequest(request, { ...context, formData }),
  }
}
