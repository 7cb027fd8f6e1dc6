import type { JobScenario } from "./jobs"

export function sendPaymentNotice(
  { approver, job }: JobScenario,
  reference = "Check 4512"
): Promise<void> {
  return approver.api.post(`/jobs/${job.id}/payment/notice`, {
    invoiceId: job.invoices[0]?.id,
    reference,
  })
}

export function recordPayment({ vendorUser, job }: JobScenario): Promise<void> {
  return vendorUser.api.post(`/jobs/${job.id}/payment/record`, {
    reference: "Check 4512",
  })
}
