import ListRow from "components/ListRow/ListRow"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import type { ListRow as ApiRow } from "services/api/pagination"
import { formatDate } from "utils/dateFormat"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"

type Props = { accrual: ApiRow<"/reports/accruals"> }

export default function AccrualRow({ accrual }: Props) {
  const { t } = useTranslation("invoiceExport")
  const navigation = useRootNavigation()

  function describeInvoice(): string {
    if (accrual.approvedOn) {
      const date = formatDate(accrual.approvedOn, "monthDay")
      return t("accruals.approvedOn", { date })
    }
    if (accrual.status === "disputed") return t("accruals.disputed")
    return t(accrual.invoiceNumber ? "accruals.invoiced" : "accruals.noInvoice")
  }

  const jobText = joinDetails([accrual.title, accrual.locationName])
  const progressText = joinDetails([
    t("accruals.finishedOn", {
      date: formatDate(accrual.finishedOn, "monthDay"),
    }),
    describeInvoice(),
  ])

  return (
    <ListRow
      title={accrual.vendorName}
      subtitle={`${jobText}\n${progressText}`}
      value={formatMoney(accrual.quotedTotal, accrual.currency)}
      onPress={() => navigation.navigate("JobDetail", { jobId: accrual.jobId })}
    />
  )
}
