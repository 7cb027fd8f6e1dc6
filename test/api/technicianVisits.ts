import { addMinutes } from "date-fns/addMinutes"
import type { Schemas } from "services/api/types"
import type { Account } from "./accounts"
import { advanceJob, buildSlot, createJob, type JobScenario } from "./jobs"
import { assignTechnician, createTechnician } from "./vendors"

export type TechnicianScenario = JobScenario & { technician: Account }

type Options = Parameters<typeof createJob>[0] & { technician?: Account }

/** Creates an accepted job of `technician`, or of a new one, and advances it to `stage`. */
export async function createTechnicianJob({
  stage = "accepted",
  ...options
}: Options = {}): Promise<TechnicianScenario> {
  const scenario = await createJob({ ...options, stage: "accepted" })
  const technician = options.technician ?? (await createTechnician(scenario))
  await assignTechnician(scenario, technician)
  return { ...(await advanceJob(scenario, stage)), technician }
}

/** Creates a technician's job with a booked visit that starts in `delayMinutes`. */
export async function createTechnicianVisit({
  delayMinutes = 15,
  ...options
}: Options & { delayMinutes?: number } = {}): Promise<TechnicianScenario> {
  const scenario = await createTechnicianJob({
    ...options,
    stage: "quote_approved",
  })
  const { technician } = scenario
  const job = await technician.api.post<Schemas["JobDetail"]>(
    `/jobs/${scenario.job.id}/appointments`,
    { slots: [buildSlot(addMinutes(new Date(), delayMinutes))] }
  )
  const booked = await advanceJob(
    { ...scenario, job, stage: "slots_proposed" },
    "scheduled"
  )
  return { ...booked, technician }
}

export function sendArrivalEstimate(
  { job, technician }: TechnicianScenario,
  travelMinutes: number
): Promise<Schemas["JobDetail"]> {
  return technician.api.post(`/jobs/${job.id}/visit/arrival-estimate`, {
    expectedArrivalAt: addMinutes(new Date(), travelMinutes),
  })
}
