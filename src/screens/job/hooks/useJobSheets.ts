import { useState } from "react"
import type { JobDetail } from "services/api/jobs"

export type ReasonAction =
  | "cancel_job"
  | "close_unrepaired"
  | "confirm_completion"
  | "decline_quote"
  | "dispute_invoice"
  | "record_payment"
  | "reject_completion"
  | "request_reschedule"
  | "unassign_vendor"
  | "waive_payment"

export type JobSheetName =
  | ReasonAction
  | "approve_invoice"
  | "change_urgency"
  | "pay_invoice"
  | "rate_vendor"
  | "report_missed_visit"

export type JobSheets = {
  openName: JobSheetName | null
  /**
   * The job as it was when the sheet opened. A decision names the quote,
   * invoice or visit that the user saw, even if a live update has replaced it.
   */
  job: JobDetail
  open: (name: JobSheetName) => void
  close: () => void
}

export function useJobSheets(job: JobDetail): JobSheets {
  const [openName, setOpenName] = useState<JobSheetName | null>(null)
  const [jobSnapshot, setJobSnapshot] = useState(job)

  return {
    openName,
    job: jobSnapshot,
    open(name) {
      setJobSnapshot(job)
      setOpenName(name)
    },
    close: () => setOpenName(null),
  }
}
