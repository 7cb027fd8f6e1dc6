import type { UseMutationResult } from "@tanstack/react-query"
import { useShareFile } from "hooks/useShareFile"
import i18n from "locales/i18n"
import { getCountry } from "react-native-localize"
import type { LocalFile } from "services/device/types"
import { useRuntime } from "services/runtime/useRuntime"
import { readData } from "./client"
import { buildMultipartOptions } from "./multipart"
import type { Schemas } from "./types"
import { useCustomWrite } from "./useApiWrite"

export type VendorImportReport = Schemas["VendorImportReport"]

export function useImportVendors({
  dryRun,
}: {
  dryRun: boolean
}): UseMutationResult<VendorImportReport, Error, LocalFile> {
  const runtime = useRuntime()
  return useCustomWrite("POST /vendors/import", {
    async write(send, file) {
      const fields = { dryRun, country: getCountry() }
      return send(await buildMultipartOptions(runtime, file, fields))
    },
    invalidatesOn: dryRun ? "never" : "success",
    showsErrorInline: dryRun,
  })
}

export function useShareVendorTemplate(): UseMutationResult<void, Error, void> {
  return useShareFile({
    format: "xlsx",
    getFileName: () => i18n.t("coordinator:vendors.title"),
    fetchContent: (api) =>
      readData(api.GET("/vendors/import/template", { parseAs: "blob" })),
  })
}
