import i18n from "locales/i18n"
import type { JobSummary } from "services/api/jobs"

/** The job's timeline shows the untruncated note. */
const MAX_NOTE_LENGTH = 60

/** Describes `returnReason` and `returnNote`, if the job returned to the queue. */
export function describeReturn({
  returnReason,
  returnNote,
}: Pick<JobSummary, "returnReason" | "returnNote">): string | undefined {
  if (!returnReason) return undefined
  const characters = [...returnNote]
  const note =
    characters.length > MAX_NOTE_LENGTH
      ? `${characters.slice(0, MAX_NOTE_LENGTH).join("")}…`
      : returnNote
  return i18n.t(`coordinator:returnReasons.${returnReason}`, {
    note,
  })
}
