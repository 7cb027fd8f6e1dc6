import i18n from "locales/i18n"
import type { JobDetail, JobSummary } from "services/api/jobs"
import { describeJobStatus } from "utils/jobStatus"
import { getDecisionKind } from "./jobProgress"

/** Extends `describeJobStatus` with the states that only a job's detail reveals. */
export function describeDetailedStatus(
  job: JobDetail | JobSummary
): ReturnType<typeof describeJobStatus> {
  if (!("invoices" in job)) return describeJobStatus(job)

  if (job.nextStep === "pay_invoice" && job.invoices[0]?.pendingPayment) {
    return {
      title: i18n.t("job:pendingPayment.title"),
      detail: i18n.t("job:pendingPayment.detail"),
      tone: "info",
    }
  }
  const [decider] = job.deciders
  if (decider) {
    const key = `job:deciders.${getDecisionKind(job)}.headline` as const
    return {
      ...describeJobStatus(job),
      detail: i18n.t(key, { name: decider.name }),
    }
  }
  // A coordinator approves the invoices of a restaurant that closed its account.
  const isActingApprover =
    job.nextStep === "approve_invoice" &&
    job.allowedActions.includes("approve_invoice")
  return describeJobStatus(
    isActingApprover ? { ...job, isWaitingForMe: true } : job
  )
}
