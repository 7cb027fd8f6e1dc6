import i18n from "locales/i18n"
import type { JobDetail, JobSummary } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { describeJobStatus } from "utils/jobStatus"

/** Extends `describeJobStatus` with the states that only a job's detail reveals. */
export function describeDetailedStatus(
  job: JobDetail | JobSummary,
  role: Schemas["Role"]
): ReturnType<typeof describeJobStatus> {
  if (!("invoices" in job)) return describeJobStatus(job, role)

  if (job.nextStep === "pay_invoice" && job.invoices[0]?.pendingPayment) {
    return {
      title: i18n.t("job:pendingPayment.title"),
      detail: i18n.t("job:pendingPayment.detail"),
      tone: "info",
    }
  }
  // A coordinator approves the invoices of a restaurant that closed its account.
  const isActingApprover =
    role === "coordinator" &&
    job.nextStep === "approve_invoice" &&
    job.allowedActions.includes("approve_invoice")
  return describeJobStatus(
    isActingApprover ? { ...job, waitsFor: role } : job,
    role
  )
}
