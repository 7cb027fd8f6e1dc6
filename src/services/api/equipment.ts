import {
  skipToken,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useApi } from "services/runtime/useRuntime"
import { readData } from "./client"
import { getListedRowOptions } from "./listedRow"
import { fetchAllPages } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { ApiPath, QueryParams, Schemas } from "./types"
import { type FormPhoto, useUploads } from "./uploads"
import { type MutationDisplayOptions, useApiMutation } from "./useApiMutation"

export type Equipment = Schemas["Equipment"]

type WithDataPlate<Body> = Body & { dataPlatePhotos?: FormPhoto[] }

type EquipmentFilters = Pick<
  QueryParams<"listEquipment">,
  "orgId" | "locationId" | "includeArchived"
>

export const EQUIPMENT_PATHS: ApiPath[] = [
  "/equipment",
  "/equipment/warnings",
  "/equipment/{equipmentId}",
  "/equipment/{equipmentId}/history",
  "/jobs/{jobId}/equipment",
]

/** Loads every page, so that the whole list is there offline. */
export function useEquipmentList(
  filters: EquipmentFilters = {}
): UseQueryResult<Equipment[]> {
  const api = useApi()
  return useQuery({
    queryKey: getQueryKey("/equipment", filters),
    queryFn: () =>
      fetchAllPages((page) =>
        readData(
          api.GET("/equipment", { params: { query: { ...filters, ...page } } })
        )
      ),
  })
}

export function useEquipment(
  equipmentId: string | undefined
): UseQueryResult<Equipment> {
  const api = useApi()
  const queryClient = useQueryClient()
  return useQuery({
    queryKey: getQueryKey("/equipment/{equipmentId}", { equipmentId }),
    queryFn: equipmentId
      ? () =>
          readData(
            api.GET("/equipment/{equipmentId}", {
              params: { path: { equipmentId } },
            })
          )
      : skipToken,
    ...getListedRowOptions<Equipment>(queryClient, "/equipment", equipmentId),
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
  const api = useApi()
  const uploadDataPlate = useDataPlateUpload()
  return useApiMutation({
    ...options,
    mutationFn: async (values) =>
      readData(api.POST("/equipment", { body: await uploadDataPlate(values) })),
    invalidates: EQUIPMENT_PATHS,
  })
}

export function useUpdateEquipment(
  equipmentId: string
): UseMutationResult<
  Equipment,
  Error,
  WithDataPlate<Schemas["PatchedEquipmentInputRequest"]>
> {
  const api = useApi()
  const queryClient = useQueryClient()
  const uploadDataPlate = useDataPlateUpload()
  return useApiMutation({
    mutationFn: async (values) =>
      readData(
        api.PATCH("/equipment/{equipmentId}", {
          params: { path: { equipmentId } },
          body: await uploadDataPlate(values),
        })
      ),
    invalidates: EQUIPMENT_PATHS,
    onSuccess: (equipment) =>
      queryClient.setQueryData(
        getQueryKey("/equipment/{equipmentId}", { equipmentId }),
        equipment
      ),
  })
}

/** Deletes a unit without history, and archives any other. */
export function useRemoveEquipment(
  equipmentId: string
): UseMutationResult<unknown, Error, void> {
  const api = useApi()
  return useApiMutation({
    mutationFn: () =>
      readData(
        api.DELETE("/equipment/{equipmentId}", {
          params: { path: { equipmentId } },
        })
      ),
    invalidates: EQUIPMENT_PATHS,
    showsErrorInline: true,
  })
}
