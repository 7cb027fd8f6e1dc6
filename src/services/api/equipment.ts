import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query"
import { useListedRowOptions } from "./listedRow"
import { type PagedQuery, useAllPagesQuery, usePagedQuery } from "./pagination"
import type { QueryParams, Schemas } from "./types"
import { type FormPhoto, type Photo, useUploads } from "./uploads"
import type { MutationDisplayOptions } from "./useApiMutation"
import { useApiQuery } from "./useApiQuery"
import { useCustomWrite } from "./useApiWrite"

export type Equipment = Schemas["Equipment"]

type WithDataPlate<Body> = Body & { dataPlatePhotos?: FormPhoto[] }

type EquipmentEdit = WithDataPlate<Schemas["PatchedEquipmentInputRequest"]> & {
  expectedValues?: { dataPlatePhotos?: Photo[] }
}

type EquipmentFilters = Pick<
  QueryParams<"listEquipment">,
  "locationId" | "includeArchived"
>

/** The most IDs that one request for warnings accepts. */
export const MAX_MATCH_COUNT = 50

/**
 * Fetches every page, so that the list is searchable offline. `filters` must have a
 * `locationId`, unless the user's locations pass `isWithinEquipmentLimit`.
 */
export function useEquipmentList(
  filters: EquipmentFilters,
  { enabled = true } = {}
): UseQueryResult<Equipment[]> {
  return useAllPagesQuery("/equipment", { params: { query: filters }, enabled })
}

/** Searches all of the user's locations on the server. Disabled without `search`. */
export function useEquipmentMatches(search: string): PagedQuery<Equipment> {
  return usePagedQuery("/equipment", {
    params: { query: { search, pageSize: MAX_MATCH_COUNT } },
    enabled: search !== "",
  })
}

/** Disabled without `equipmentId`. */
export function useEquipment(equipmentId = ""): UseQueryResult<Equipment> {
  return useApiQuery("/equipment/{equipmentId}", {
    params: { path: { equipmentId } },
    enabled: equipmentId !== "",
    ...useListedRowOptions("/equipment", equipmentId),
  })
}

/** Returns a function that replaces `dataPlatePhotos` with the uploaded photo's ID. */
function useDataPlateUpload() {
  const { uploadPhotos } = useUploads()
  return async <Body>({ dataPlatePhotos, ...body }: WithDataPlate<Body>) => {
    if (!dataPlatePhotos) return body
    const [dataPlatePhotoId = null] = await uploadPhotos(dataPlatePhotos)
    return { ...body, dataPlatePhotoId }
  }
}

export function useCreateEquipment(
  options?: MutationDisplayOptions
): UseMutationResult<
  Equipment,
  Error,
  WithDataPlate<Schemas["NewEquipmentInputRequest"]>
> {
  const uploadDataPlate = useDataPlateUpload()
  return useCustomWrite("POST /equipment", {
    ...options,
    write: async (send, values) =>
      send({ body: await uploadDataPlate(values) }),
  })
}

export function useUpdateEquipment(
  equipmentId: string
): UseMutationResult<Equipment, Error, EquipmentEdit> {
  const uploadDataPlate = useDataPlateUpload()
  return useCustomWrite("PATCH /equipment/{equipmentId}", {
    async write(send, { expectedValues = {}, ...values }: EquipmentEdit) {
      const { dataPlatePhotos: photos, ...expectedFields } = expectedValues
      const dataPlatePhotoId = photos && (photos[0]?.id ?? null)
      return send({
        params: { path: { equipmentId } },
        body: {
          ...(await uploadDataPlate(values)),
          expectedValues: { ...expectedFields, dataPlatePhotoId },
        },
      })
    },
  })
}
