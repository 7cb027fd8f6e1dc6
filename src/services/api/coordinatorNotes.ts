import { type PagedQuery, usePagedQuery } from "./pagination"
import type { Schemas } from "./types"

export type CoordinatorNote = Schemas["CoordinatorNote"]

export type NoteSubject =
  { jobId: string } | { orgId: string } | { vendorId: string }

/** Newest first. A job's list includes the notes on its restaurant and its vendor. */
export function useCoordinatorNotes(
  subject: NoteSubject
): PagedQuery<CoordinatorNote> {
  return usePagedQuery("/coordinator-notes", { params: { query: subject } })
}
