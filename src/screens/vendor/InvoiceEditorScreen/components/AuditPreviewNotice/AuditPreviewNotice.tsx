import Notice from "components/Notice/Notice"
import { useTranslation } from "react-i18next"
import {
  getRateDifference,
  type LineValues,
} from "screens/vendor/components/PricedDocumentEditor/pricedDocumentForm"
import type { JobDetail } from "services/api/jobs"
import { previewAuditFindings } from "../../auditPreview"

type Props = { job: JobDetail; lines: LineValues[]; total: string }

/** Shows what the audit will report if `lines` are sent as they are. */
export default function AuditPreviewNotice({ job, lines, total }: Props) {
  const { t } = useTranslation("vendor")
  const basis = job.invoiceBasis
  if (!basis) return null

  const findings = previewAuditFindings({ lines, total }, basis)
  const hasUndueAfterHoursRate =
    basis.rates.afterHoursRate !== job.rateCard?.afterHoursRate &&
    lines.some(
      (line) => line.isAfterHours && getRateDifference(line, basis.rates)?.gt(0)
    )
  if (hasUndueAfterHoursRate) findings.push(t("invoice.noAfterHoursVisit"))
  if (findings.length === 0) return null

  return (
    <Notice
      tone="warning"
      title={t("invoice.auditTitle")}
      message={findings.join("\n")}
    />
  )
}
