import type { TimeWindow } from "utils/dates"
import type { Account } from "./accounts"
import { advanceJob, createJob, type JobScenario } from "./jobs"
import { assignTechnician } from "./vendors"

type VisitOptions = Parameters<typeof createJob>[0] & { technician?: Account }

/** Creates a job with a visit booked for `window`. */
export async function createBookedJob(
  window: TimeWindow,
  { technician, ...jobOptions }: VisitOptions
): Promise<JobScenario> {
  const scenario = await createJob({ ...jobOptions, stage: "quote_approved" })
  if (technician) await assignTechnician(scenario, technician)
  const job = await scenario.vendorUser.api.post<JobScenario["job"]>(
    `/jobs/${scenario.job.id}/appointments`,
    { slots: [window] }
  )
  return advanceJob({ ...scenario, job, stage: "slots_proposed" }, "scheduled")
}
