import type { UseMutationResult } from "@tanstack/react-query"
import { useSubmitQuote } from "services/api/jobActions"
import type { JobDetail } from "services/api/jobs"
import { useUploads } from "services/api/uploads"
import { useApiMutation } from "services/api/useApiMutation"
import type {
  EvidenceValues,
  PricedDocumentSubmission,
} from "../components/PricedDocumentEditor/pricedDocumentForm"

/** Returns the latest quote's evidence, or after a call-out its visit's report. */
export function getInitialEvidence({
  quotes: [quote],
  appointments,
}: JobDetail): EvidenceValues {
  const visit = appointments.find(({ stage }) => stage === "finished")
  if (visit && quote?.callOutAppointmentId) {
    return { diagnosis: visit.workNote, photos: visit.photos, guaranteeDays: 0 }
  }
  return {
    diagnosis: quote?.diagnosis ?? "",
    photos: quote?.photos ?? [],
    guaranteeDays: quote?.guaranteeDays ?? 0,
  }
}

/** Uploads the quote's new photos, then submits it. */
export function useSendQuote(
  jobId: string
): UseMutationResult<JobDetail, Error, PricedDocumentSubmission> {
  const { uploadPhotos } = useUploads()
  // The outer mutation shows the error, whichever step it comes from.
  const submitQuote = useSubmitQuote(jobId, { showsErrorInline: true })

  return useApiMutation({
    mutationFn: async ({ evidence, ...fields }: PricedDocumentSubmission) =>
      submitQuote.mutateAsync({
        ...fields,
        diagnosis: evidence?.diagnosis,
        photoIds: await uploadPhotos(evidence?.photos ?? []),
        guaranteeDays: evidence?.guaranteeDays,
      }),
  })
}
