import i18n from "locales/i18n"
import type { JobSummary } from "services/api/jobs"
import { formatWindow } from "utils/dateFormat"
import { describeJobStatus } from "utils/jobStatus"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"

/** Returns the status of `job`, with its vendor, visit window or the amount to approve. */
export function describeEmergency(job: JobSummary): {
  title: string
  detail: string
} {
  const { title, detail } = describeJobStatus(job)
  const { visitStart: start, visitEnd: end, amount } = job

  if (job.nextStep === "start_visit" && start && end) {
    return { title, detail: formatWindow({ start, end }, job.timezone) }
  }
  if (job.nextStep === "accept_assignment") {
    const vendor = job.vendorName
    return { title, detail: i18n.t("jobStatus:awaitedVendor", { vendor }) }
  }
  if (job.waitsFor === "approver" && amount) {
    const total = formatMoney(amount, job.currency)
    return { title, detail: joinDetails([total, detail]) }
  }
  return { title, detail }
}
