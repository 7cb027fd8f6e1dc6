import { createTestClient } from "./client"
import type { JobScenario } from "./jobs"

export const NO_GATEWAY_ERROR = {
  status: 503,
  code: "gateway_not_configured",
  message: "Card payment isn't set up.",
}

/** Makes the fake gateway time out on the next charge for the job's invoice. */
export function scheduleGatewayTimeout(
  { job }: JobScenario,
  phase: "before_charge" | "after_charge"
): Promise<void> {
  return createTestClient().post("/dev/gateway/timeouts", {
    invoiceId: job.invoices[0]?.id,
    phase,
  })
}
