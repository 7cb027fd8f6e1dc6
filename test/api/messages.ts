import type { Schemas } from "services/api/types"
import type { Account } from "./accounts"

export function sendMessage(
  account: Account,
  jobId: string,
  body: Schemas["MessageInputRequest"]
): Promise<Schemas["Message"]> {
  return account.api.post(`/jobs/${jobId}/messages`, body)
}

/** Resolves to the job's messages, oldest first. */
export async function listMessages(
  account: Account,
  jobId: string
): Promise<Schemas["Message"][]> {
  const page = await account.api.get<Schemas["MessagePage"]>(
    `/jobs/${jobId}/messages`
  )
  return page.results.reverse()
}
