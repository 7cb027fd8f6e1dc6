import { createTestClient } from "./client"

/** Moves every time and date of the job back, as if `hours` had passed. */
export function shiftJobTime(jobId: string, hours: number): Promise<void> {
  return createTestClient().post(`/dev/jobs/${jobId}/time-shift`, { hours })
}

/** Moves a job of today to the middle of last month. */
export function shiftJobToLastMonth(jobId: string): Promise<void> {
  return shiftJobTime(jobId, (new Date().getDate() + 14) * 24)
}
