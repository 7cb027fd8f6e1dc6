import {
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query"
import { useShareFile } from "hooks/useShareFile"
import { useTranslation } from "react-i18next"
import { useApi, useRuntime } from "services/runtime/useRuntime"
import { readData } from "./client"
import { MAINTENANCE_PATHS } from "./maintenancePaths"
import { fetchAllPages } from "./pagination"
import { getQueryKey } from "./queryKeys"
import type { Schemas } from "./types"
import { type FormCertificates, useUploads } from "./uploads"
import { type MutationDisplayOptions, useApiMutation } from "./useApiMutation"

type InspectionRecord = Schemas["InspectionRecord"]
export type InspectionSummary = Schemas["InspectionSummary"]
export type InspectionItem = Schemas["InspectionItem"]
export type ServiceEntry = Schemas["ServiceEntry"]

type ExternalService = Omit<
  Schemas["ExternalServiceInputRequest"],
  "certificateIds"
> & { certificates: FormCertificates }

const RECORD_PATH = "/locations/{locationId}/inspection-record"

export function useInspectionSummaries(): UseQueryResult<InspectionSummary[]> {
  const api = useApi()
  return useQuery({
    queryKey: getQueryKey("/inspection-summaries"),
    queryFn: () =>
      fetchAllPages((query) =>
        readData(api.GET("/inspection-summaries", { params: { query } }))
      ),
  })
}

export function useInspectionRecord(
  locationId: string
): UseQueryResult<InspectionRecord> {
  const api = useApi()
  return useQuery({
    queryKey: getQueryKey(RECORD_PATH, { locationId }),
    queryFn: () =>
      readData(api.GET(RECORD_PATH, { params: { path: { locationId } } })),
  })
}

export function useShareInspectionRecord(): UseMutationResult<
  void,
  Error,
  InspectionSummary
> {
  const { t } = useTranslation("maintenance")
  const api = useApi()
  return useShareFile({
    format: "pdf",
    getFileName: ({ locationName }) =>
      `${t("inspection.title")} ${locationName}`,
    fetchContent: ({ locationId }) =>
      readData(
        api.GET(`${RECORD_PATH}.pdf`, {
          params: { path: { locationId } },
          parseAs: "blob",
        })
      ),
  })
}

export function useRecordExternalService(
  locationId: string
): UseMutationResult<InspectionRecord, Error, ExternalService> {
  const { api, queryClient } = useRuntime()
  const { uploadCertificates } = useUploads()
  return useApiMutation({
    async mutationFn({ certificates, ...fields }) {
      const certificateIds = await uploadCertificates(certificates)
      return readData(
        api.POST("/locations/{locationId}/external-services", {
          params: { path: { locationId } },
          body: { ...fields, certificateIds },
        })
      )
    },
    invalidates: MAINTENANCE_PATHS,
    onSuccess: (record) =>
      queryClient.setQueryData(
        getQueryKey(RECORD_PATH, { locationId }),
        record
      ),
  })
}

export function useRemoveExternalService(
  serviceId: string,
  options?: MutationDisplayOptions
): UseMutationResult<void, Error, void> {
  const api = useApi()
  return useApiMutation({
    ...options,
    mutationFn: () =>
      readData(
        api.DELETE("/external-services/{serviceId}", {
          params: { path: { serviceId } },
        })
      ),
    invalidates: MAINTENANCE_PATHS,
  })
}
