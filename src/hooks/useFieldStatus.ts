import type { JobSummary } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import type { Tone } from "styles/theme"
import { formatArrivalTitle } from "utils/arrivalEstimate"
import { describeBlockingPartsWait } from "utils/partsWait"
import { useArrivalEstimate } from "./useArrivalEstimate"

/** Returns the status line of a row while `job` has an arrival estimate or waits for parts. */
export function useFieldStatus(
  job: JobSummary
): { text: string; tone: Tone } | undefined {
  const user = useCurrentUser()
  const estimate = useArrivalEstimate(job.expectedArrivalAt, job.timezone)
  if (estimate && job.nextStep === "start_visit") {
    const name = job.technicianId === user.id ? null : job.technicianName
    return { text: formatArrivalTitle(estimate, name), tone: estimate.tone }
  }
  const partsWait = describeBlockingPartsWait(job, job.timezone)
  return partsWait && { text: partsWait.summary, tone: partsWait.tone }
}
