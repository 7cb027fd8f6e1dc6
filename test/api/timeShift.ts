import { createTestClient } from "./client"

/** Moves the job's deadline and appointments back, as if `hours` had passed. */
export function shiftJobTime(jobId: string, hours: number): Promise<void> {
  return createTestClient().post(`/dev/jobs/${jobId}/time-shift`, { hours })
}
