import type { JobDetail } from "services/api/jobs"
import { joinDetails } from "utils/text"

export function formatJobSubtitle(job: JobDetail): string {
  return joinDetails([`#${job.jobNumber}`, job.category.name])
}
