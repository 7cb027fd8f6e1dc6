import i18n from "locales/i18n"
import type { Schemas } from "services/api/types"
import type { Tone } from "styles/theme"

export const URGENCIES = ["emergency", "within_48h", "flexible"] as const

type JobState = Pick<
  Schemas["JobSummary"],
  | "status"
  | "nextStep"
  | "waitsFor"
  | "isWaitingForMe"
  | "isNoCharge"
  | "isRepairQuotePending"
>

type JobStatusText = {
  title: string
  /** Describes the job's `nextStep`, and who it waits for. */
  detail: string
  tone: Tone
}

export function hasPaymentNotice(job: JobState): boolean {
  return job.nextStep === "pay_invoice" && job.waitsFor === "vendor"
}

export function describeJobStatus(job: JobState): JobStatusText {
  const key = getTextKey(job)
  return {
    title: i18n.t(`jobStatus:${key}.title`),
    detail: i18n.t(`jobStatus:${key}.detail`),
    tone: getTone(job),
  }
}

/** After a diagnosis visit, the quote steps are about the repair. */
function getRepairStep(job: JobState) {
  if (job.nextStep === "submit_quote" && job.status === "in_progress")
    return "submitRepairQuote"
  if (job.nextStep === "approve_change_order" && job.isRepairQuotePending)
    return "approveRepairQuote"
  return undefined
}

function getTextKey(job: JobState) {
  if (hasPaymentNotice(job)) return "paymentSent"
  if (job.nextStep !== "none") {
    const audience = job.isWaitingForMe ? "own" : "other"
    return `steps.${getRepairStep(job) ?? job.nextStep}.${audience}` as const
  }
  if (job.status === "cancelled") return "cancelled"
  return job.isNoCharge ? "noCharge" : "paid"
}

function getTone(job: JobState): Tone {
  if (job.status === "cancelled") return "neutral"
  if (job.status === "disputed") return "accent"
  if (job.status === "paid" || job.nextStep === "start_visit") return "success"
  return job.isWaitingForMe ? "warning" : "info"
}
