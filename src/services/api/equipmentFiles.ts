import type { UseMutationResult } from "@tanstack/react-query"
import { useShareFile } from "hooks/useShareFile"
import i18n from "locales/i18n"
import type { LocalFile } from "services/device/types"
import { useApi, useRuntime } from "services/runtime/useRuntime"
import { readData } from "./client"
import { type Equipment, EQUIPMENT_PATHS } from "./equipment"
import type { Location } from "./locations"
import { buildMultipartOptions } from "./multipart"
import type { Schemas } from "./types"
import { useApiMutation } from "./useApiMutation"

export function useImportEquipment(fields: {
  locationId: string
  dryRun: boolean
}): UseMutationResult<Schemas["ImportReport"], Error, LocalFile> {
  const { api, device } = useRuntime()
  return useApiMutation({
    async mutationFn(file) {
      const options = await buildMultipartOptions(device.files, file, fields)
      return readData(api.POST("/equipment/import", options))
    },
    invalidates: fields.dryRun ? [] : EQUIPMENT_PATHS,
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
