import { createTestClient } from "./client"

/** Moves every time and date of the job back, as if `hours` had passed. */
export function shiftJobTime(jobId: string, hours: number): Promise<void> {
  return createTestClient().post(`/dev/jobs/${jobId}/time-shift`, { hours })
}
