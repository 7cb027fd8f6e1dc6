import Column from "components/Column/Column"
import EmptyState from "components/EmptyState/EmptyState"
import Notice from "components/Notice/Notice"
import { useTranslation } from "react-i18next"
import type { InspectionSummary } from "services/api/inspections"
import DueServices from "../DueServices/DueServices"

type Props = { summaries: readonly InspectionSummary[] }

/** Shows what is due, and any pending review, while nothing is published. */
export default function NoRecommendations({ summaries }: Props) {
  const { t } = useTranslation("maintenance")
  const isReviewPending = summaries.some((summary) => summary.isReviewPending)
  // Without a profile, `dueServices` assumes an average kitchen.
  const dueSummaries = summaries.filter(
    (summary) => summary.hasProfile && summary.dueServices.length > 0
  )

  if (!isReviewPending && dueSummaries.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="maintenance"
        title={t("recommendation.emptyTitle")}
        message={t("recommendation.emptyMessage")}
      />
    )
  }
  return (
    <Column gap="md">
      {isReviewPending && (
        <Notice
          title={t("recommendation.pendingTitle")}
          message={t("recommendation.pendingMessage")}
        />
      )}
      {dueSummaries.length > 0 && (
        <DueServices
          summaries={dueSummaries}
          hidesLocation={summaries.length === 1}
        />
      )}
    </Column>
  )
}
