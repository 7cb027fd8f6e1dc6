import { joinDetails } from "utils/text"

export function formatJobSubtitle(job: {
  jobNumber: number
  category: { name: string }
}): string {
  return joinDetails([`#${job.jobNumber}`, job.category.name])
}
