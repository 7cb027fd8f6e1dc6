import type { UseMutationResult } from "@tanstack/react-query"
import { useFinishVisit } from "services/api/jobActions"
import type { JobDetail } from "services/api/jobs"
import { type FormPhoto, useUploads } from "services/api/uploads"
import { useApiMutation } from "services/api/useApiMutation"
import { useDevice } from "services/runtime/useRuntime"
import { createTextSchema } from "utils/validation"
import { z } from "zod/v3"

export type StoredPdf = { storedName: string; name: string }

export const visitReportSchema = z.object({
  isWorkFinished: z.boolean(),
  note: createTextSchema({ max: 2000 }),
  photos: z.custom<FormPhoto[]>(),
  certificatePhotos: z.custom<FormPhoto[]>(),
  certificatePdf: z.custom<StoredPdf | null>(),
})

export type VisitReport = z.infer<typeof visitReportSchema>

export const EMPTY_VISIT_REPORT: VisitReport = {
  isWorkFinished: true,
  note: "",
  photos: [],
  certificatePhotos: [],
  certificatePdf: null,
}

/** Uploads the report's files, then finishes the visit. */
export function useSendVisitReport(
  jobId: string
): UseMutationResult<JobDetail, Error, VisitReport> {
  const { files } = useDevice()
  const { uploadPhotos, uploadDocument } = useUploads()
  // The outer mutation shows the error, whichever step it comes from.
  const finishVisit = useFinishVisit(jobId, { showsErrorInline: true })

  return useApiMutation({
    async mutationFn({
      photos,
      certificatePhotos,
      certificatePdf,
      ...fields
    }: VisitReport) {
      const photoIds = await uploadPhotos(photos)
      const certificateIds = await uploadPhotos(certificatePhotos)
      if (certificatePdf) {
        const { id } = await uploadDocument({
          uri: files.getStoredFileUri(certificatePdf.storedName),
          name: certificatePdf.name,
          mimeType: "application/pdf",
        })
        certificateIds.push(id)
      }
      return finishVisit.mutateAsync({ ...fields, photoIds, certificateIds })
    },
  })
}
