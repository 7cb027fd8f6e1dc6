import type { UseMutationResult } from "@tanstack/react-query"
import { useShareFile } from "hooks/useShareFile"
import i18n from "locales/i18n"
import type { LocalFile } from "services/device/types"
import { useRuntime } from "services/runtime/useRuntime"
import { readData } from "./client"
import { buildMultipartOptions } from "./multipart"
import type { Schemas } from "./types"
import { useCustomWrite } from "./useApiWrite"

export function useImportLocations(fields: {
  orgId?: string
  dryRun: boolean
}): UseMutationResult<Schemas["ImportReport"], Error, LocalFile> {
  const runtime = useRuntime()
  return useCustomWrite("POST /locations/import", {
    write: async (send, file) =>
      send(await buildMultipartOptions(runtime, file, fields)),
    invalidatesOn: fields.dryRun ? "never" : "success",
    showsErrorInline: fields.dryRun,
  })
}

export function useShareLocationTemplate(): UseMutationResult<
  void,
  Error,
  void
> {
  return useShareFile({
    format: "xlsx",
    getFileName: () => i18n.t("account:location.listTitle"),
    fetchContent: (api) =>
      readData(api.GET("/locations/import/template", { parseAs: "blob" })),
  })
}
