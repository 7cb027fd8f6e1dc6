import AppText from "components/AppText/AppText"
import Card from "components/Card/Card"
import Column from "components/Column/Column"
import ProgressBar from "components/ProgressBar/ProgressBar"
import type { QueryState } from "components/QueryFallback/QueryFallback"
import QueryView from "components/QueryView/QueryView"
import SkeletonCards from "components/SkeletonCards/SkeletonCards"
import { useTranslation } from "react-i18next"
import type { Schemas } from "services/api/types"

type Props = { query: QueryState<Schemas["DispatchSummary"]> }

export default function DispatchShareCard({ query }: Props) {
  const { t } = useTranslation("dispatch")

  function renderShare({
    jobCount,
    dispatchedCount,
  }: Schemas["DispatchSummary"]) {
    if (jobCount === 0) {
      return <AppText color="secondary">{t("summary.emptyWeek")}</AppText>
    }
    const fraction = dispatchedCount / jobCount
    return (
      <Column accessible gap="sm">
        <AppText variant="amount">
          {t("summary.percent", { percent: Math.round(fraction * 100) })}
        </AppText>
        <ProgressBar fraction={fraction} />
        <AppText variant="bodySmall">
          {t("summary.week", { dispatchedCount, count: jobCount })}
        </AppText>
      </Column>
    )
  }

  return (
    <QueryView
      isCompact
      query={query}
      skeleton={<SkeletonCards count={1} height={112} />}
    >
      {(summary) => <Card>{renderShare(summary)}</Card>}
    </QueryView>
  )
}
