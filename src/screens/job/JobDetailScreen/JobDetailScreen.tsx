import { useTranslation } from "react-i18next"
import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import Screen from "components/Screen/Screen"
import UnsentReportsNotice from "components/UnsentReportsNotice/UnsentReportsNotice"
import type { ScreenProps } from "navigation/types"
import { ApiError } from "services/api/errors"
import { useJob } from "services/api/jobs"
import { useMarkJobNotificationsRead } from "services/api/notifications"
import { useJobWithQueuedVisits } from "services/outbox/useJobWithQueuedVisits"
import JobContent from "../components/JobContent/JobContent"
import JobPreview from "../components/JobPreview/JobPreview"
import { useJobTab } from "../hooks/useJobTab"

export default function JobDetailScreen({
  route,
  navigation,
}: ScreenProps<"JobDetail">) {
  const { t } = useTranslation("job")
  const { jobId } = route.params
  const jobQuery = useJob(jobId)
  const { error } = jobQuery
  const job = useJobWithQueuedVisits(jobQuery.data)
  const tab = useJobTab({ route, navigation }, job)
  useMarkJobNotificationsRead(jobId)

  // Checked before the data, because an unassigned vendor still has the job cached.
  if (error instanceof ApiError && error.status === 404) {
    return (
      <Screen header={<Header />}>
        <UnsentReportsNotice jobId={jobId} />
        <EmptyState
          illustration="search"
          title={t("unavailable.title")}
          message={t("unavailable.message")}
          action={{
            label: t("unavailable.action"),
            onPress: navigation.goBack,
          }}
        />
      </Screen>
    )
  }
  if (!job) return <JobPreview jobId={jobId} query={jobQuery} />

  return (
    <JobContent
      key={jobId}
      job={job}
      tab={tab}
      onTabChange={(selectedTab) => navigation.setParams({ tab: selectedTab })}
      onRefresh={jobQuery.refetch}
    />
  )
}
