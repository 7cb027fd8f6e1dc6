import EquipmentWarnings from "components/EquipmentWarnings/EquipmentWarnings"
import Notice from "components/Notice/Notice"
import ReplacementNotice from "components/ReplacementNotice/ReplacementNotice"
import { useTranslation } from "react-i18next"
import { useJobEquipmentReport } from "services/api/equipmentReports"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"

/** The steps at which a warning can still affect the assignment or the price. */
const DECISION_STEPS: JobDetail["nextStep"][] = [
  "assign_vendor",
  "accept_assignment",
  "submit_quote",
  "approve_quote",
  "approve_change_order",
  "approve_invoice",
  "revise_invoice",
]

export default function JobWarnings({ job }: { job: JobDetail }) {
  const { t } = useTranslation(["equipment", "common"])
  const { role } = useCurrentUser()
  const report = useJobEquipmentReport(job)

  function getTask() {
    if (role === "vendor") return "quote"
    return role === "coordinator" ? "assign" : "approve"
  }

  // A quote may be approved automatically, and the job can be cancelled until work starts.
  const isAwaitingWork =
    job.status === "quote_approved" || job.status === "scheduled"
  const isRelevant = isAwaitingWork || DECISION_STEPS.includes(job.nextStep)
  if (!isRelevant || report.isPending) return null
  if (!report.data) {
    return (
      <Notice
        tone="neutral"
        message={t("warnings.failed")}
        action={{ label: t("common:actions.retry"), onPress: report.refetch }}
      />
    )
  }

  const { warnings, advice } = report.data
  const pendingQuote = job.quotes.find(({ status }) => status === "pending")
  // Cached advice may refer to a quote that has since been replaced or decided.
  const isAdviceCurrent = advice && advice.quoteTotal === pendingQuote?.total
  return (
    <>
      <EquipmentWarnings
        warnings={warnings}
        task={getTask()}
        currency={job.currency}
      />
      {isAdviceCurrent && (
        <ReplacementNotice advice={advice} currency={job.currency} />
      )}
    </>
  )
}
