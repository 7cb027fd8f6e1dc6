import type { UseMutationResult } from "@tanstack/react-query"
import { useShareFile } from "hooks/useShareFile"
import { useTranslation } from "react-i18next"
import { readData } from "./client"
import type { Schemas } from "./types"
import { type FormCertificates, useUploads } from "./uploads"
import { useCustomWrite } from "./useApiWrite"

type InspectionRecord = Schemas["InspectionRecord"]
export type InspectionSummary = Schemas["InspectionSummary"]
export type InspectionItem = Schemas["InspectionItem"]
export type ServiceEntry = Schemas["ServiceEntry"]

type ExternalService = Omit<
  Schemas["ExternalServiceInputRequest"],
  "certificateIds"
> & { certificates: FormCertificates }

export function useShareInspectionRecord(): UseMutationResult<
  void,
  Error,
  InspectionSummary
> {
  const { t } = useTranslation("maintenance")
  return useShareFile({
    format: "pdf",
    getFileName: ({ locationName }) =>
      `${t("inspection.title")} ${locationName}`,
    fetchContent: (api, { locationId }) =>
      readData(
        api.GET("/locations/{locationId}/inspection-record.pdf", {
          params: { path: { locationId } },
          parseAs: "blob",
        })
      ),
  })
}

export function useRecordExternalService(
  locationId: string
): UseMutationResult<InspectionRecord, Error, ExternalService> {
  const { uploadCertificates } = useUploads()
  return useCustomWrite("POST /locations/{locationId}/external-services", {
    async write(send, { certificates, ...fields }) {
      const certificateIds = await uploadCertificates(certificates)
      return send({
        params: { path: { locationId } },
        body: { ...fields, certificateIds },
      })
    },
  })
}
