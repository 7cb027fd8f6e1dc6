import type { UseMutationResult } from "@tanstack/react-query"
import { useShareFile } from "hooks/useShareFile"
import type { LocalFile } from "services/device/types"
import { useRuntime } from "services/runtime/useRuntime"
import { readData } from "./client"
import { buildMultipartOptions } from "./multipart"
import type { WriteBody, WriteRequest, WriteResponse } from "./types"
import { useCustomWrite } from "./useApiWrite"

type ImportPath = "/equipment/import" | "/locations/import" | "/vendors/import"

/** Uploads a spreadsheet to `route`. With `fields.dryRun`, nothing is saved. */
export function useImportFile<Route extends `POST ${ImportPath}`>(
  route: Route,
  fields: Omit<WriteBody<Route>, "file"> & { dryRun: boolean }
): UseMutationResult<WriteResponse<Route>, Error, LocalFile> {
  const runtime = useRuntime()
  return useCustomWrite(route, {
    async write(send, file: LocalFile) {
      const options = await buildMultipartOptions(runtime, file, fields)
      return send(options as unknown as WriteRequest<Route>)
    },
    invalidatesOn: fields.dryRun ? "never" : "success",
    showsErrorInline: fields.dryRun,
  })
}

export function useShareImportTemplate(
  path: `${ImportPath}/template`,
  fileName: string
): UseMutationResult<void, Error, void> {
  return useShareFile({
    format: "xlsx",
    getFileName: () => fileName,
    fetchContent: (api) => readData(api.GET(path, { parseAs: "blob" })),
  })
}
