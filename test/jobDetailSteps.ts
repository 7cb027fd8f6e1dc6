import { screen, within } from "@testing-library/react-native"
import type { Schemas } from "services/api/types"
import type { Account } from "./api/accounts"
import type { JobScenario } from "./api/jobs"
import { fillFields, pressLabel, pressText } from "./interactions"
import { renderApp, type RenderedApp } from "./renderApp"

/** Opens Job detail as `account`, and waits until the job has loaded. */
export async function openJob(
  { job }: JobScenario,
  account: Account
): Promise<RenderedApp> {
  const app = await renderApp({
    account,
    route: "JobDetail",
    params: { jobId: job.id },
  })
  await screen.findByText("Messages")
  return app
}

export function postAsVendor(
  { job, vendorUser }: JobScenario,
  path: string,
  body: object
): Promise<Schemas["JobDetail"]> {
  return vendorUser.api.post(`/jobs/${job.id}/${path}`, body)
}

export async function findSheet(
  text: string
): Promise<ReturnType<typeof within>> {
  await screen.findByText(text)
  return within(screen.getByTestId("sheet"))
}

export async function chooseMenuItem(label: string): Promise<void> {
  await pressLabel("More actions")
  await pressText(label)
}

export async function submitReason(
  reason: string,
  submitLabel: string
): Promise<void> {
  await fillFields({ Reason: reason })
  await pressText(submitLabel)
}
