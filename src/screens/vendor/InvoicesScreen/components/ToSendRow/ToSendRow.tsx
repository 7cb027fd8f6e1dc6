import ListRow from "components/ListRow/ListRow"
import { useNow } from "hooks/useNow"
import { useRootNavigation } from "navigation/useRootNavigation"
import { useTranslation } from "react-i18next"
import { type JobSummary, usePrefetchJob } from "services/api/jobs"
import { formatTimeAgo } from "utils/durationFormat"
import { formatMoney } from "utils/numberFormat"
import { joinDetails } from "utils/text"

export default function ToSendRow({ job }: { job: JobSummary }) {
  const { t } = useTranslation("receivables")
  const { navigate } = useRootNavigation()
  const now = useNow()
  usePrefetchJob(job)

  return (
    <ListRow
      title={job.organisationName}
      status={job.status === "disputed" ? t("toSend.disputed") : undefined}
      statusColor="accent"
      subtitle={joinDetails([
        `#${job.jobNumber}`,
        job.equipmentLabel || job.categoryName,
        job.locationName,
        formatTimeAgo(job.waitingSince, now),
      ])}
      value={job.amount ? formatMoney(job.amount, job.currency) : undefined}
      onPress={() => navigate("InvoiceEditor", { jobId: job.id })}
    />
  )
}
