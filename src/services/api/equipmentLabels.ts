import type { UseMutationResult } from "@tanstack/react-query"
import { useShareFile } from "hooks/useShareFile"
import { readData } from "./client"
import type { Equipment } from "./equipment"
import type { Location } from "./locations"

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
