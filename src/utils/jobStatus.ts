import i18n from "locales/i18n"
import type { Schemas } from "services/api/types"
import type { Tone } from "styles/theme"

export const URGENCIES = ["emergency", "within_48h", "flexible"] as const

type JobState = Pick<
  Schemas["JobSummary"],
  "status" | "nextStep" | "waitsFor" | "isNoCharge"
>

type JobStatusText = {
  title: string
  /** Describes the job's `nextStep` and `waitsFor`. */
  detail: string
  tone: Tone
}

export function isWaitingFor(
  { waitsFor }: Pick<JobState, "waitsFor">,
  role: Schemas["Role"]
): boolean {
  const isRestaurantUser = role === "requester" || role === "approver"
  return waitsFor === role || (waitsFor === "restaurant" && isRestaurantUser)
}

export function describeJobStatus(
  job: JobState,
  role: Schemas["Role"]
): JobStatusText {
  const key = getTextKey(job, role)
  return {
    title: i18n.t(`jobStatus:${key}.title`),
    detail: i18n.t(`jobStatus:${key}.detail`),
    tone: getTone(job, role),
  }
}

function getTextKey(job: JobState, role: Schemas["Role"]) {
  if (job.nextStep !== "none") {
    const audience = isWaitingFor(job, role) ? "own" : "other"
    return `steps.${job.nextStep}.${audience}` as const
  }
  if (job.status === "cancelled") return "cancelled"
  return job.isNoCharge ? "noCharge" : "paid"
}

function getTone(job: JobState, role: Schemas["Role"]): Tone {
  if (job.status === "cancelled") return "neutral"
  if (job.status === "disputed") return "accent"
  if (job.status === "paid" || job.nextStep === "start_visit") return "success"
  return isWaitingFor(job, role) ? "warning" : "info"
}
