import type { UseMutationResult } from "@tanstack/react-query"
import { useShareFile } from "hooks/useShareFile"
import i18n from "locales/i18n"
import type { LocalFile } from "services/device/types"
import { useRuntime } from "services/runtime/useRuntime"
import { readData } from "./client"
import type { Equipment } from "./equipment"
import type { Location } from "./locations"
import { buildMultipartOptions } from "./multipart"
import type { Schemas } from "./types"
import { useCustomWrite } from "./useApiWrite"

export function useImportEquipment(fields: {
  locationId: string
  dryRun: boolean
}): UseMutationResult<Schemas["ImportReport"], Error, LocalFile> {
  const runtime = useRuntime()
  return useCustomWrite("POST /equipment/import", {
    write: async (send, file) =>
      send(await buildMultipartOptions(runtime, file, fields)),
    invalidatesOn: fields.dryRun ? "never" : "success",
    showsErrorInline: fields.dryRun,
  })
}

export function useShareEquipmentTemplate(): UseMutationResult<
  void,
  Error,
  void
> {
  return useShareFile({
    format: "xlsx",
    getFileName: () => i18n.t("equipment:title"),
    fetchContent: (api) =>
      readData(api.GET("/equipment/import/template", { parseAs: "blob" })),
  })
}

export function useShareEquipmentLabel(): UseMutationResult<
  void,
  Error,
  Equipment
> {
  return useShareFile({
    format: "pdf",
    getFileName: ({ label }) => `QR ${label}`,
    fetchContent: (api, { id: equipmentId }) =>
      readData(
        api.GET("/equipment/{equipmentId}/label.pdf", {
          params: { path: { equipmentId } },
          parseAs: "blob",
        })
      ),
  })
}

export function useShareLocationLabels(): UseMutationResult<
  void,
  Error,
  Location
> {
  return useShareFile({
    format: "pdf",
    getFileName: ({ name }) => `QR ${name}`,
    fetchContent: (api, { id: locationId }) =>
      readData(
        api.GET("/locations/{locationId}/labels.pdf", {
          params: { path: { locationId } },
          parseAs: "blob",
        })
      ),
  })
}
