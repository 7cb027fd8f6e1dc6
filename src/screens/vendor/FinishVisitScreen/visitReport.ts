import type { UseMutationResult } from "@tanstack/react-query"
import { useFinishVisit } from "services/api/jobActions"
import type { JobDetail } from "services/api/jobs"
import {
  type FormCertificates,
  type FormPhoto,
  NO_CERTIFICATES,
  useUploads,
} from "services/api/uploads"
import { useApiMutation } from "services/api/useApiMutation"
import { createTextSchema } from "utils/validation"
import { z } from "zod/v3"

export const visitReportSchema = z.object({
  isWorkFinished: z.boolean(),
  note: createTextSchema({ max: 2000 }),
  photos: z.custom<FormPhoto[]>(),
  certificates: z.custom<FormCertificates>(),
})

export type VisitReport = z.infer<typeof visitReportSchema>

export const EMPTY_VISIT_REPORT: VisitReport = {
  isWorkFinished: true,
  note: "",
  photos: [],
  certificates: NO_CERTIFICATES,
}

/** Uploads the report's files, then finishes the visit. */
export function useSendVisitReport(
  jobId: string
): UseMutationResult<JobDetail, Error, VisitReport> {
  const { uploadPhotos, uploadCertificates } = useUploads()
  // The outer mutation shows the error, whichever step it comes from.
  const finishVisit = useFinishVisit(jobId, { showsErrorInline: true })

  return useApiMutation({
    async mutationFn({ photos, certificates, ...fields }: VisitReport) {
      const photoIds = await uploadPhotos(photos)
      const certificateIds = await uploadCertificates(certificates)
      return finishVisit.mutateAsync({ ...fields, photoIds, certificateIds })
    },
  })
}
