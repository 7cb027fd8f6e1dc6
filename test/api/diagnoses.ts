import type { Schemas } from "services/api/types"
import { advanceJob, buildSlot, createJob, type JobScenario } from "./jobs"
import { uploadPhoto } from "./photos"

export const FINDINGS = "The trap is cracked and the line is blocked."

/** Takes the vendor's action at `path`, and resolves to the new scenario. */
export async function applyVendorAction(
  scenario: JobScenario,
  path: string,
  body?: object
): Promise<JobScenario> {
  const job = await scenario.vendorUser.api.post<Schemas["JobDetail"]>(
    `/jobs/${scenario.job.id}/${path}`,
    body
  )
  return { ...scenario, job }
}

/** Creates a job whose call-out waits for approval. */
export async function createCallOut(): Promise<JobScenario> {
  const scenario = await applyVendorAction(
    await createJob({ stage: "accepted" }),
    "call-out",
    {
      arrivalWindow: buildSlot(new Date()),
    }
  )
  return { ...scenario, stage: "quoted" }
}

async function startDiagnosisVisit(): Promise<JobScenario> {
  const scenario = await advanceJob(await createCallOut(), "quote_approved")
  return applyVendorAction(scenario, "visit/start")
}

/** Creates a job whose diagnosis visit reported `FINDINGS` and one photo. */
export async function createDiagnosedJob(): Promise<JobScenario> {
  const scenario = await startDiagnosisVisit()
  const photo = await uploadPhoto(scenario.vendorUser)
  return applyVendorAction(scenario, "visit/finish", {
    note: FINDINGS,
    isWorkFinished: false,
    photoIds: [photo.id],
  })
}
