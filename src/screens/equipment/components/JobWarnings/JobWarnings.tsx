import Notice from "components/Notice/Notice"
import { useTranslation } from "react-i18next"
import { useJobEquipmentReport } from "services/api/equipmentReports"
import type { JobDetail } from "services/api/jobs"
import { useCurrentUser } from "services/session/useCurrentUser"
import EquipmentWarnings from "../EquipmentWarnings/EquipmentWarnings"

/** The steps at which a warning can still change who comes or what is paid. */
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

  if (!DECISION_STEPS.includes(job.nextStep) || report.isPending) return null
  if (!report.data) {
    return (
      <Notice
        tone="neutral"
        message={t("warnings.failed")}
        action={{ label: t("common:actions.retry"), onPress: report.refetch }}
      />
    )
  }
  return (
    <EquipmentWarnings
      warnings={report.data.warnings}
      task={getTask()}
      currency={job.currency}
    />
  )
}
