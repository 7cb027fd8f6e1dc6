import i18n from "locales/i18n"
import type { JobSummary } from "services/api/jobs"
import { type ArrivalEstimate, formatArrivalTitle } from "utils/arrivalEstimate"
import { formatWindow } from "utils/dateFormat"
import { describeJobStatus } from "utils/jobStatus"
import { formatMoney } from "utils/numberFormat"
import { describeBlockingPartsWait } from "utils/partsWait"
import { getFirstName, joinDetails } from "utils/text"

type EmergencyText = { title: string; detail: string }

/** Returns where the technician of `job` is, once on the way or on site. */
export function describeTechnician(
  job: JobSummary,
  estimate: ArrivalEstimate | undefined
): EmergencyText | undefined {
  if (job.nextStep === "start_visit" && estimate) {
    const title = formatArrivalTitle(estimate, job.technicianName)
    return { title, detail: estimate.detail }
  }
  if (job.nextStep === "finish_visit" && job.technicianName) {
    const name = getFirstName(job.technicianName)
    return {
      title: i18n.t("arrival:onSite", { name }),
      detail: job.vendorName ?? "",
    }
  }
  return undefined
}

/** Returns the status of `job`, with its vendor, visit, parts or the amount to approve. */
export function describeEmergency(job: JobSummary): EmergencyText {
  const partsWait = describeBlockingPartsWait(job, job.timezone)
  if (partsWait) return partsWait

  const { title, detail } = describeJobStatus(job)
  const { visitStart: start, visitEnd: end, amount } = job

  if (job.nextStep === "start_visit" && start && end) {
    const visitTime = formatWindow({ start, end }, job.timezone)
    return { title, detail: joinDetails([visitTime, job.technicianName]) }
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
