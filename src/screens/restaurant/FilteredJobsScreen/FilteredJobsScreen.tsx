import EmptyState from "components/EmptyState/EmptyState"
import Header from "components/Header/Header"
import JobRow from "components/JobRow/JobRow"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import type { ScreenProps } from "navigation/types"
import { useTranslation } from "react-i18next"
import { useJobs } from "services/api/jobs"

export default function FilteredJobsScreen({
  navigation,
  route,
}: ScreenProps<"FilteredJobs">) {
  const { t } = useTranslation(["restaurant", "common"])
  const jobs = useJobs(route.params.filters)

  return (
    <Screen isScrollable={false} header={<Header title={route.params.title} />}>
      <PagedList
        query={jobs}
        items={jobs.data}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => <JobRow job={item} />}
        empty={
          <EmptyState
            illustration="inbox"
            title={t("jobs.filteredEmptyTitle")}
            message={t("jobs.filteredEmptyMessage")}
            action={{
              label: t("common:actions.done"),
              variant: "secondary",
              onPress: navigation.goBack,
            }}
          />
        }
      />
    </Screen>
  )
}
