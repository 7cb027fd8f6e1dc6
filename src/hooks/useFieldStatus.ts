import type { JobSummary } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import type { TonedText } from "styles/theme"
import { formatArrivalTitle } from "utils/arrivalEstimate"
import { describeJobStatus } from "utils/jobStatus"
import {
  describeBlockingPartsWait,
  describeConcurrentPartsWait,
} from "utils/partsWait"
import { joinDetails } from "utils/text"
import { useArrivalEstimate } from "./useArrivalEstimate"

/** Returns the status line of a row while `job` has an arrival estimate or waits for parts. */
export function useFieldStatus(
  job: JobSummary,
  { hidesStep = false } = {}
): TonedText | undefined {
  const user = useCurrentUser()
  const estimate = useArrivalEstimate(job.expectedArrivalAt, job.timezone)
  if (estimate && job.nextStep === "start_visit") {
    const name = job.technicianId === user.id ? null : job.technicianName
    return { text: formatArrivalTitle(estimate, name), tone: estimate.tone }
  }
  const partsWait = describeBlockingPartsWait(job, job.timezone)
  if (partsWait) return { text: partsWait.summary, tone: partsWait.tone }

  const concurrentWait = describeConcurrentPartsWait(job, job.timezone)
  if (!concurrentWait) return undefined
  const { title, tone } = describeJobStatus(job)
  return {
    text: joinDetails([!hidesStep && title, concurrentWait.summary]),
    tone,
  }
}
