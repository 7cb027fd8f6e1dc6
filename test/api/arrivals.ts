import { addMinutes } from "date-fns/addMinutes"
import type { Account } from "./accounts"
import { createJob, type JobScenario } from "./jobs"
import { assignTechnician, createTechnician } from "./vendors"

type VisitScenario = JobScenario & { technician: Account }

/** Creates a booked visit for Theo Kim, who has his own phone. */
export async function createAssignedVisit(
  options: Parameters<typeof createJob>[0] = {}
): Promise<VisitScenario> {
  const scenario = await createJob({ stage: "scheduled", ...options })
  const technician = await createTechnician(scenario, "Theo Kim")
  await technician.api.patch("/me", { phone: "+1 917 555 0161" })
  await assignTechnician(scenario, technician)
  return { ...scenario, technician }
}

/** Estimates the arrival in 30 minutes. */
export async function sendEstimate({
  job,
  technician,
}: VisitScenario): Promise<void> {
  await technician.api.post(`/jobs/${job.id}/visit/arrival-estimate`, {
    expectedArrivalAt: addMinutes(new Date(), 30),
  })
}

/** Starts the visit, and finishes it with work left until `partsExpectedOn`. */
export async function orderParts(
  { job, technician }: VisitScenario,
  partsExpectedOn: string
): Promise<void> {
  await technician.api.post(`/jobs/${job.id}/visit/start`)
  await technician.api.post(`/jobs/${job.id}/visit/finish`, {
    note: "The fan motor is on order.",
    isWorkFinished: false,
    partsExpectedOn,
  })
}
