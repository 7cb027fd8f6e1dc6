import { createTestClient } from "./client"

export function runScheduler(): Promise<void> {
  return createTestClient().post("/dev/scheduler")
}

/** Resolves to the e-mails sent to `recipient`, the newest first. */
export function listEmails(
  recipient: string
): Promise<{ subject: string; body: string }[]> {
  return createTestClient().get(`/dev/emails/${encodeURIComponent(recipient)}`)
}
