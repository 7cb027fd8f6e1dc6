import type { UseMutationResult } from "@tanstack/react-query"
import { useShareFile } from "hooks/useShareFile"
import i18n from "locales/i18n"
import type { LocalFile } from "services/device/types"
import { useApi, useRuntime } from "services/runtime/useRuntime"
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
  const { files } = useRuntime().device
  return useCustomWrite("POST /equipment/import", {
    write: async (send, file) =>
      send(await buildMultipartOptions(files, file, fields)),
    invalidatesOn: fields.dryRun ? "never" : "success",
    showsErrorInline: fields.dryRun,
  })
}

export function useShareEquipmentTemplate(): UseMutationResult<
  void,
  Error,
  void
> {
  const api = useApi()
  return useShareFile({
    format: "xlsx",
    getFileName: () => i18n.t("equipment:title"),
    fetchContent: () =>
      readData(api.GET("/equipment/import/template", { parseAs: "blob" })),
  })
}

export function useShareEquipmentLabel(): UseMutationResult<
  void,
  Error,
  Equipment
> {
  const api = useApi()
  return useShareFile({
    format: "pdf",
    getFileName: ({ label }) => `QR ${label}`,
    fetchContent: ({ id: equipmentId }) =>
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
  const api = useApi()
  return useShareFile({
    format: "pdf",
    getFileName: ({ name }) => `QR ${name}`,
    fetchContent: ({ id: locationId }) =>
      readData(
        api.GET("/locations/{locationId}/labels.pdf", {
          params: { path: { locationId } },
          parseAs: "blob",
        })
      ),
  })
}
