import {
  type FormCertificates,
  type FormPhoto,
  isStoredPhoto,
  NO_CERTIFICATES,
} from "services/api/uploads"
import type { QueuedFileInput, QueuedVisitReport } from "./types"
import { createTextSchema } from "utils/validation"
import { z } from "zod/v3"

export const visitReportSchema = z.object({
  isWorkFinished: z.boolean(),
  note: createTextSchema({ max: 2000 }),
  partsExpectedOn: z.string(),
  photos: z.custom<FormPhoto[]>(),
  certificates: z.custom<FormCertificates>(),
})

export type VisitReport = z.infer<typeof visitReportSchema>

export const DRAFT_KEY_PREFIX = "visitReport."

export type ReportedVisit = Pick<
  QueuedVisitReport,
  "jobId" | "visitId" | "startedAt" | "display"
>

/** A draft stored by 1.0.0 has no `visit` and no `partsExpectedOn`. */
export type VisitReportDraft = Omit<VisitReport, "partsExpectedOn"> & {
  partsExpectedOn?: string
  visit?: ReportedVisit
}

export const EMPTY_VISIT_REPORT: VisitReport = {
  isWorkFinished: true,
  note: "",
  partsExpectedOn: "",
  photos: [],
  certificates: NO_CERTIFICATES,
}

export function getDraftValues(draft: VisitReportDraft): VisitReport {
  const { isWorkFinished, note, photos, certificates } = draft
  const partsExpectedOn = draft.partsExpectedOn ?? ""
  return { isWorkFinished, note, partsExpectedOn, photos, certificates }
}

export function getReportBody({
  note,
  isWorkFinished,
  partsExpectedOn,
}: VisitReport): QueuedVisitReport["body"] {
  // The form keeps a date that was picked before the outcome changed.
  return isWorkFinished || !partsExpectedOn
    ? { note, isWorkFinished }
    : { note, isWorkFinished, partsExpectedOn }
}

export function listReportFiles({
  photos,
  certificates,
}: VisitReport): QueuedFileInput[] {
  const { pdf } = certificates
  const certificateFiles = [
    ...certificates.photos.filter(isStoredPhoto),
    ...(pdf ? [{ storedName: pdf.storedName, pdfName: pdf.name }] : []),
  ]
  return [
    ...photos.filter(isStoredPhoto),
    ...certificateFiles.map((file) => ({ ...file, isCertificate: true })),
  ]
}

/** Returns the form values that a queued report was made from. */
export function getReportValues({
  body,
  photos: files,
}: QueuedVisitReport): VisitReport {
  const photos: FormPhoto[] = []
  const certificates: FormCertificates = { photos: [], pdf: null }
  for (const { storedName, isCertificate, pdfName } of files) {
    if (pdfName) certificates.pdf = { storedName, name: pdfName }
    else if (isCertificate) certificates.photos.push({ storedName })
    else photos.push({ storedName })
  }
  const partsExpectedOn = body.partsExpectedOn ?? ""
  return { ...body, partsExpectedOn, photos, certificates }
}
