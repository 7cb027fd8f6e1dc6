import { screen } from "@testing-library/react-native"
import type { Schemas } from "services/api/types"
import type { Account } from "./api/accounts"
import type { JobScenario } from "./api/jobs"
import { fillFields, pressText } from "./interactions"
import { renderApp, type RenderedApp } from "./renderApp"

export function openJobRoute(
  { job, vendorUser }: JobScenario,
  route = "JobDetail",
  account: Account = vendorUser
): Promise<RenderedApp> {
  return renderApp({ account, route, params: { jobId: job.id } })
}

export function fetchJob({
  job,
  coordinator,
}: JobScenario): Promise<Schemas["JobDetail"]> {
  return coordinator.api.get(`/jobs/${job.id}`)
}

export async function sendVisitReport(note: string): Promise<void> {
  await fillFields({ "Work notes": note })
  await pressText("Send visit report")
  await screen.findByText("Visit report sent")
}
