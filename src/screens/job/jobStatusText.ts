import i18n from "locales/i18n"
import type { JobDetail, JobSummary } from "services/api/jobs"
import { describeJobStatus, hasPaymentNotice } from "utils/jobStatus"
import { getDecisionKind } from "./jobProgress"

function describeStep(job: JobDetail): ReturnType<typeof describeJobStatus> {
  const status = describeJobStatus(job)
  const isCallOutPending =
    job.nextStep === "approve_quote" && job.quotes[0]?.callOutAppointmentId
  if (!isCallOutPending) return status
  const audience = job.isWaitingForMe ? "own" : "other"
  return { ...status, title: i18n.t(`quotes:status.callOut.${audience}`) }
}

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
  if (hasPaymentNotice(job)) {
    const detail = job.allowedActions.includes("record_payment")
      ? i18n.t("job:paymentNotice.recorderHeadline")
      : i18n.t("job:paymentNotice.headline", { vendor: job.vendor?.name })
    return { ...describeJobStatus(job), detail }
  }
  const [decider] = job.deciders
  if (decider) {
    const key = `job:deciders.${getDecisionKind(job)}.headline` as const
    return {
      ...describeStep(job),
      detail: i18n.t(key, { name: decider.name }),
    }
  }
  // A coordinator approves the invoices of a restaurant that closed its account.
  const isActingApprover =
    job.nextStep === "approve_invoice" &&
    job.allowedActions.includes("approve_invoice")
  return describeStep(isActingApprover ? { ...job, isWaitingForMe: true } : job)
}
