import ListRow from "components/ListRow/ListRow"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { usePrefetchJob } from "services/api/jobs"
import type { Schemas } from "services/api/types"
import { formatNearDate } from "utils/dateFormat"
import { getZonedDate } from "utils/dates"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"

export default function PaidRow({
  invoice,
}: {
  invoice: Schemas["InvoiceSummary"]
}) {
  const { t } = useTranslation(["receivables", "job"])
  const { navigate } = useRootNavigation()
  const { jobId, paidAt, waivedAt, timezone } = invoice
  usePrefetchJob({ id: jobId, updatedAt: invoice.jobUpdatedAt })

  const paidOn = paidAt && !waivedAt && getZonedDate(paidAt, timezone)

  return (
    <ListRow
      title={invoice.organisationName}
      status={
        paidOn
          ? t("paid.paidOn", { date: formatNearDate(paidOn, timezone) })
          : t("job:events.payment_waived")
      }
      statusColor={paidOn ? "success" : "neutral"}
      subtitle={joinDetails([invoice.invoiceNumber, invoice.title])}
      value={paidOn ? formatMoney(invoice.total, invoice.currency) : undefined}
      onPress={() => navigate("JobDetail", { jobId, tab: "invoice" })}
    />
  )
}
